import { ControlGroup, Toggle } from './controls';
import { AppLockControls } from './standIns/appLock';
import { BillingControls } from './standIns/billing';
import { CaptureControls } from './standIns/captureDevices';
import { isOnline } from './standIns/connectivity';
import { DatabaseControls } from './standIns/databaseFiles';
import { DeviceControls } from './standIns/device';
import { ShareSheetControls } from './standIns/fileSharer';
import { NotifierControls } from './standIns/notifier';

/** The state of the simulated phone. It is rendered beside the frame, never inside the app. */
export function ControlPanel() {
  return (
    <>
      <ControlGroup title="Network">
        <Toggle label="Online" setting={isOnline} />
      </ControlGroup>
      <AppLockControls />
      <NotifierControls />
      <ShareSheetControls />
      <BillingControls />
      <CaptureControls />
      <DeviceControls />
      <DatabaseControls />
    </>
  );
}
