import {
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from 'data';
import type {AnalysisInput} from 'features/history';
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

/** References show a right-handed player, so left-handed players see them mirrored. */
export function useIsMirrored(source: AnalysisInput['source']): boolean {
  const {handedness} = useHandedness();
  return source === 'template' && handedness === 'left';
}
