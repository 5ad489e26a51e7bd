import type {ReactElement} from 'react';

import type {SceneProps} from 'scenes/routes';

import {CameraNotice} from './camera-notice';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './viewfinder';

export function CameraScene({
  route,
}: SceneProps<'Camera'>): ReactElement | null {
  const {strokeId} = route.params;
  const access = useCameraAccess();
  switch (access.status) {
    case 'checking':
      return null;
    case 'ready':
      return (
        <Viewfinder strokeId={strokeId} onBlocked={access.reportBlocker} />
      );
    default:
      return (
        <CameraNotice
          strokeId={strokeId}
          blocker={access.status}
          onResolve={access.resolveBlocker}
        />
      );
  }
}
