import {
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from 'data';
import type {Handedness} from 'features/strokes';

interface HandednessSetting {
  handedness: Handedness;
  setHandedness(handedness: Handedness): void;
}

export function useHandedness(): HandednessSetting {
  const dispatch = useAppDispatch();
  return {
    handedness: useAppSelector(state => selectSettings(state).handedness),
    setHandedness: handedness => dispatch(updateSettings({handedness})),
  };
}
