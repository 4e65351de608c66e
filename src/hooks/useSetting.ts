import type {Settings} from '../domain/settings';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectSettings, settingsChanged} from '../redux/slices/settingsSlice';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [value: Settings[Name], setValue: (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[name]);
  return [value, nextValue => dispatch(settingsChanged({[name]: nextValue}))];
}
