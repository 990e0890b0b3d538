package productimport

import (
	"regexp"
	"strings"

	"tillory/server/internal/schema"
)

// The words that cells may contain. Look them up with foldWord.
var (
	booleansByWord = indexWords(map[bool]string{
		true:  "y yes true 1 x on active enabled unlisted s sí verdadero activo activa",
		false: "n no false 0 off inactive disabled draft archived falso inactivo inactiva borrador archivado",
	})
	unitsByWord = indexWords(map[schema.Unit]string{
		schema.UnitPcs: "pcs pc piece pieces each ea unit units item items pack box bottle can bag pair set " +
			"u ud uds un und unidad unidades pz pza pzas pieza piezas paquete caja botella lata bolsa par",
		schema.UnitKg: "kg kgs kilo kilos kilogram kilograms kilogramo kilogramos",
		schema.UnitL:  "l lt lts ltr liter liters litre litres litro litros",
	})
	totalLabels = indexWords(map[bool]string{true: "total totals subtotal grandtotal totales totalgeneral"})
)

// variablePriceWord is how Loyverse and Square write a price that the cashier types.
const variablePriceWord = "variable"

var (
	// A symbol such as €, R$ or S/, or an abbreviation. A subunit (50¢) or multiplier (1.5k) would change the value.
	currencySignPattern = regexp.MustCompile(`^([A-Z]{0,3}[^\P{Sc}¢]|S/|R|(?i:kr|zł|kč|ft|lei|fr|rs|rp|rm|bs|din|ksh|euros?|pesos?|руб|грн|лв|円|元|원|đ))$`)
	placeholderPattern  = regexp.MustCompile(`^(?i:[-–—]+|n/a|null)$`)
	formulaErrorPattern = regexp.MustCompile(`^#(N/[AD]|¡?(REF|VALUE|VALOR|DIV/0|NUM|NULL)!|¿?(NAME|NOMBRE)\?|#+)$`)
)

func indexWords[Value comparable](wordsByValue map[Value]string) map[string]Value {
	valuesByWord := map[string]Value{}
	for value, words := range wordsByValue {
		for word := range strings.FieldsSeq(words) {
			valuesByWord[foldWord(word)] = value
		}
	}
	return valuesByWord
}
