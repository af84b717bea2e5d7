-- A deleted account's address, kept only until its refunds have settled and it has been told of
-- those that must be made by hand.
CREATE TABLE deleted_account_contacts (
  user_id uuid PRIMARY KEY REFERENCES users,
  email text NOT NULL
);
