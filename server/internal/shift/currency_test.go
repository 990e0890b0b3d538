package shift_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
)

// sendEuroShift sends the requests of a shift that a phone queued while the currency was EUR.
func (r register) sendEuroShift(movement schema.CashMovement) {
	r.opening.CurrencyExponent, movement.CurrencyExponent = new(2), new(2)
	closing := schema.ShiftClosing{CountedCash: 10050, ClosedAt: r.Server.Clock.Now(), CurrencyExponent: new(2)}
	r.cashier.Put(r.path, r.opening).RequireStatus(http.StatusNoContent)
	r.postMovement(movement).RequireStatus(http.StatusNoContent)
	r.cashier.Post(r.path+"/close", closing).RequireStatus(http.StatusNoContent)
}

func TestShiftQueuedBeforeACurrencyChangeIsConverted(t *testing.T) {
	r := newRegister(t)
	r.path = "/shifts/" + uuid.NewString()
	r.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	r.sendEuroShift(r.buildMovement(schema.CashDirectionIn, 40))

	report := r.getReport()
	require.Equal(t, []int64{100_000, 400, 100_500}, []int64{report.OpeningCash, report.CashIn, *report.CountedCash})
}

func TestRetryAfterACurrencyChangeChangesNothing(t *testing.T) {
	r := newRegister(t)
	movement := r.buildMovement(schema.CashDirectionIn, 40)
	r.sendEuroShift(movement)
	r.ChangeCurrency("JPY").RequireStatus(http.StatusOK)
	expected := r.getReport()

	r.sendEuroShift(movement)

	require.Equal(t, expected, r.getReport())
}
