-- A deleted account's address, kept only until its refunds have settled and the manual ones have
-- been emailed to it.
CREATE TABLE deleted_account_contacts (
  user_id uuid PRIMARY KEY REFERENCES users,
  email text NOT NULL
);
