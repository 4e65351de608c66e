import type {ReactElement} from 'react';
import logoUrl from '../../../ios/RhumbWidgets/Images.xcassets/Logo.imageset/Logo@3x.png';
import type {TripViewModel} from './createTripViewModel';

interface ActivityCardProps {
  label: string;
  className: string;
  trip: TripViewModel;
}

export function ActivityCard({
  label,
  className,
  trip,
}: ActivityCardProps): ReactElement {
  return (
    <figure aria-label={label} className={className}>
      <div className="activity-header">
        <img src={logoUrl} alt="" width={22} height={22} />
        Rhumb
        <span className="activity-status">{trip.statusText}</span>
      </div>
      <dl>
        {[trip.speed, trip.elapsedTime, trip.distance].map(figure => (
          <div key={figure.label}>
            <dt>{figure.label}</dt>
            <dd>
              {figure.value} <small>{figure.unit}</small>
            </dd>
          </div>
        ))}
      </dl>
    </figure>
  );
}
