import type {Formatter} from '../i18n/createFormatter';
import {useAppSelector} from '../redux/hooks';
import {selectFormatter} from '../redux/selectors/localeSelectors';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
