import { createFakeBilling, STORE_BEHAVIORS, type StoreBehavior } from '../../billing/fakeBilling';
import { Choice, ControlGroup, createPreviewSetting } from '../controls';

export const billing = createFakeBilling({
  behavior: createPreviewSetting<StoreBehavior>('storeBehavior', 'succeed'),
  ownedToken: createPreviewSetting<string | null>('ownedPurchaseToken', null),
});

export function BillingControls() {
  return (
    <ControlGroup title="App store">
      <Choice label="Store calls" options={STORE_BEHAVIORS} setting={billing.behavior} />
      <button onClick={billing.grant}>Grant Plus</button>
      <button onClick={billing.revoke}>Revoke Plus</button>
    </ControlGroup>
  );
}
