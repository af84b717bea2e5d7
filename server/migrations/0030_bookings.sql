CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes,
  student_id uuid NOT NULL REFERENCES users,
  status text NOT NULL
    CHECK (status IN ('pending_payment', 'confirmed', 'cancelled', 'attended', 'no_show')),
  -- NULL for a free class.
  payment_method text CHECK (payment_method IN ('card', 'paypal', 'cash')),
  payment_status text NOT NULL CHECK (payment_status IN (
    'unpaid', 'pay_at_class', 'paid', 'failed', 'refund_pending', 'manual_refund_required', 'refunded'
  )),
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX bookings_active_index ON bookings (class_id, student_id) WHERE status <> 'cancelled';
CREATE INDEX bookings_class_index ON bookings (class_id);
CREATE INDEX bookings_student_index ON bookings (student_id);
