import { Checkbox } from '@/components/Checkbox';
import { SectionHeader } from '@/components/SectionHeader';
import type { ReactElement } from 'react';

import { useDevControls } from '../devControls';

export function PermissionSection(): ReactElement {
  const controls = useDevControls();
  return (
    <>
      <SectionHeader title="Permissions" />
      <Checkbox
        label="Not asked yet"
        isChecked={controls.isPermissionUndetermined}
        onChange={(isPermissionUndetermined) =>
          useDevControls.setState({ isPermissionUndetermined })
        }
      />
      <Checkbox
        label="Deny camera"
        isChecked={controls.isCameraDenied}
        onChange={(isCameraDenied) => useDevControls.setState({ isCameraDenied })}
      />
      <Checkbox
        label="Deny location"
        isChecked={controls.isLocationDenied}
        onChange={(isLocationDenied) => useDevControls.setState({ isLocationDenied })}
      />
    </>
  );
}
