package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
)

func TestPriceLineMatchesVectors(t *testing.T) {
	content, err := os.ReadFile("../../test/vectors/pricing.json")
	require.NoError(t, err)
	var vectors []struct {
		money.Line
		Name        string
		TaxIncluded bool
		Expected    money.LinePrice
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			actual, err := money.PriceLine(vector.Line, vector.TaxIncluded)
			require.NoError(t, err)
			require.Equal(t, vector.Expected, actual)
		})
	}
}

func TestParseDecimalReturnsThousandths(t *testing.T) {
	expectedByText := map[string]money.Decimal{"12": 12_000, "-12.000": -12_000, "1.238": 1238, "100.100": 100_100, "5000000000.000": 5e12}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			actual, err := money.ParseDecimal(text)
			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestParseDecimalRefusesInexactValues(t *testing.T) {
	for _, text := range []string{"1.0005", "1e-999999999", "1e25", "abc", ""} {
		t.Run(text, func(t *testing.T) {
			_, err := money.ParseDecimal(text)
			require.Error(t, err)
		})
	}
}

func TestGetCurrencyExponentFollowsISO4217(t *testing.T) {
	for code, expected := range map[string]int{"JPY": 0, "KRW": 0, "EUR": 2, "HUF": 2, "IDR": 2, "RSD": 2, "KWD": 3} {
		t.Run(code, func(t *testing.T) {
			actual, err := money.GetCurrencyExponent(code)
			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}
