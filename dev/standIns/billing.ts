import type { Billing } from '../../src/services/billing';

export const billing: Billing | undefined = undefined;
