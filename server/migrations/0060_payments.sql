-- One row per checkout. It repeats the payee and the amount, so that webhooks and refunds still
-- work after the teacher changes a payout method or deletes the account.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  method text NOT NULL CHECK (method IN ('card', 'paypal')),
  -- A Stripe account id or a PayPal email.
  payee text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL,
  -- Stored so that a repeated provider request has the same parameters.
  description text NOT NULL,
  status text NOT NULL CHECK (status IN (
    'open', 'closed', 'captured', 'refunded', 'manual_refund_required', 'refunded_manually'
  )),
  -- A Stripe Checkout Session or a PayPal order.
  checkout_id text UNIQUE,
  checkout_url text,
  -- A Stripe PaymentIntent or a PayPal capture.
  capture_id text UNIQUE,
  refunded_amount_minor bigint NOT NULL DEFAULT 0,
  -- The provider's ids of the checkout webhooks that have been applied.
  applied_event_ids text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  CHECK (refunded_amount_minor BETWEEN 0 AND amount_minor),
  CHECK ((capture_id IS NULL) = (status IN ('open', 'closed')))
);
CREATE INDEX payments_booking_index ON payments (booking_id);

ALTER TABLE bookings ADD FOREIGN KEY (payment_id) REFERENCES payments;
