import type {ReactElement} from 'react';
import type {LiveActivityContent} from '../../../src/services/LiveActivity';
import {ActivityCard} from './ActivityCard';
import './activityPreview.css';
import {createTripViewModel} from './createTripViewModel';

interface ActivityPreviewProps {
  content: LiveActivityContent;
  timeMs: number;
}

/** Approximates the four presentations of the widget extension. */
export function ActivityPreview({
  content,
  timeMs,
}: ActivityPreviewProps): ReactElement {
  const trip = createTripViewModel(content, timeMs);
  return (
    <div className="activity" data-live={trip.isLive} data-stale={trip.isStale}>
      <div className="activity-islands">
        <figure
          aria-label="Dynamic Island, compact"
          className="activity-compact">
          <span className="activity-speed">{trip.speedText}</span>
          <span>{trip.elapsedTime.value}</span>
        </figure>
        <figure
          aria-label="Dynamic Island, minimal"
          className="activity-minimal activity-speed">
          {content.isPaused ? '❙❙' : trip.speed.value}
        </figure>
      </div>
      <ActivityCard
        label="Dynamic Island, expanded"
        className="activity-expanded"
        trip={trip}
      />
      <ActivityCard
        label="Lock Screen"
        className="activity-lock-screen"
        trip={trip}
      />
    </div>
  );
}
