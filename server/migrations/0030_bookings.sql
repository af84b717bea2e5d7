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
  -- The checkout that payment_status describes. NULL for a free or cash booking.
  payment_id uuid,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  refunded_amount_minor bigint NOT NULL DEFAULT 0,
  -- Money from the booking's other checkouts that the provider refused to refund.
  duplicate_refund_due_minor bigint NOT NULL DEFAULT 0 CHECK (duplicate_refund_due_minor >= 0),
  cancellation_cause text CHECK (cancellation_cause IN (
    'student', 'teacher', 'class_cancelled', 'expired', 'payment_failed', 'refunded'
  )),
  -- Set when the teacher cancelled the booking or its class.
  cancel_reason text,
  created_at timestamptz NOT NULL,
  CHECK (refunded_amount_minor BETWEEN 0 AND amount_minor)
);
CREATE UNIQUE INDEX bookings_active_index ON bookings (class_id, student_id) WHERE status <> 'cancelled';
CREATE INDEX bookings_class_index ON bookings (class_id);
CREATE INDEX bookings_student_index ON bookings (student_id, created_at);
