// Lengths are in dial units. Each component multiplies them by the dial's `scale`.
export const DIAL_RADIUS = 150;
export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;
export const TICK_INNER_RADIUS = 127;
export const TICK_OUTER_RADIUS = 144;

/** The width of the dial with its degree labels. */
export const LABELED_DIAL_WIDTH = 356;
export const UNLABELED_DIAL_WIDTH = 308;
/** The pointer above the degree labels needs the extra height. */
export const DIAL_ASPECT_RATIO = LABELED_DIAL_WIDTH / 376;
