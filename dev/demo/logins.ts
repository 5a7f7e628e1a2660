export interface Login {
  email: string;
  password: string;
}

/** Owns the demo store. */
export const SELLER_LOGIN: Login = { email: 'seller@midmak.test', password: 'midmak-demo' };

/** Has no store, and so starts at store setup. */
export const NEW_SELLER_LOGIN: Login = { email: 'new@midmak.test', password: 'midmak-demo' };
