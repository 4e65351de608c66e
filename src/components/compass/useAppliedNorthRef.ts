import type {Settings} from '../../domain/settings';
import {useHeadingSelector, type HeadingStore} from '../../hooks/useHeading';
import {useAppSelector} from '../../redux/hooks';
import {selectAllowedNorthRef} from '../../redux/selectors/compassSelectors';

/** Returns the dial's north reference, which is magnetic whenever true north is unknown. */
export function useAppliedNorthRef(
  headingStore: HeadingStore,
): Settings['northRef'] {
  const allowedNorthRef = useAppSelector(selectAllowedNorthRef);
  return (
    useHeadingSelector(headingStore, heading => heading.northRef) ??
    allowedNorthRef
  );
}
