import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativePurchaseResult = {
  /** `purchased`, `pending`, `cancelled` or, on Android, `alreadyOwned`. */
  status: string;
  /** Set when `status` is `purchased`. */
  token?: string;
};

/** A token is a StoreKit original transaction id or a Google Play purchase token. */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  getPurchaseTokens(): Promise<string[]>;
  purchase(productId: string, accountToken: string): Promise<NativePurchaseResult>;
  /** Has an effect on iOS only. */
  syncPurchases(): Promise<void>;
  /** Has an effect on iOS only; the server acknowledges Google Play purchases. */
  finishPurchase(token: string): Promise<void>;
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
