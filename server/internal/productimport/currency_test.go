package productimport

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestIsOtherCurrency(t *testing.T) {
	cases := []struct {
		label, currencyCode string
		expected            bool
	}{
		{"€", "EUR", false},
		{"eur", "EUR", false},
		{"$", "MXN", false},
		{"R$", "BRL", false},
		{"¥", "CNY", false},
		{"gross", "EUR", false},
		{"$", "EUR", true},
		{"€", "CHF", true},
		{getHeaderUnit("Price (USD)"), "EUR", true},
	}
	for _, testCase := range cases {
		t.Run(testCase.label+" in "+testCase.currencyCode, func(t *testing.T) {
			require.Equal(t, testCase.expected, isOtherCurrency(testCase.label, testCase.currencyCode))
		})
	}
}
