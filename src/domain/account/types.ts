export interface Account {
  id: string;
  email: string;
}

/** The result of a sign-in. `token` is the bearer credential of one device. */
export interface Session {
  token: string;
  account: Account;
}
