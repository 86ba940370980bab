import type { PortionUnit } from './meal';

/** A packaged food, as its label describes it. */
export interface Product {
  /** Empty when unknown. */
  name: string;
  brand: string | null;
  /** Null when the figure is missing or impossible. */
  carbsPer100G: number | null;
  servingG: number | null;
  /** With "ml", `servingG` is a volume and `carbsPer100G` is per 100 ml. */
  portionUnit: PortionUnit;
  includesFiber: boolean;
  /** `carbsPer100G` is for the food after preparation, such as soup made from powder. */
  isPrepared: boolean;
}

export const UNKNOWN_PRODUCT: Product = {
  name: '',
  brand: null,
  carbsPer100G: null,
  servingG: null,
  portionUnit: 'g',
  includesFiber: false,
  isPrepared: false,
};
