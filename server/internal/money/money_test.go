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
