package productimport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

var ownSheetCatalog = []string{
	"Apples|AP-1||[]|price 235|cost 110|17.25 kg|min 5",
	"Napkins, white|NP-2||[036000291452]|price 150|cost 70|40 pcs|min 6",
	"Stand mixer|SM-7||[96385074]|price 119900|cost 76000|1 pcs|min 0",
	"Té verde 100 g|TV-1||[4006381333931]|price 480|cost 215|9 pcs|min 3",
}

var catalogsByFixture = map[string][]string{
	"own_sheet.csv":         ownSheetCatalog,
	"own_sheet_spanish.csv": ownSheetCatalog,
	"loyverse.csv": {
		"Lentils|201|Pantry|[]|price 220|cost 110|12.75 kg|min 4",
		"Repair|203||[]|price 0|cost 0|0 pcs|min 0|untracked|asks price",
		"Shirt M|204|Clothes|[]|price 1400|cost 600|4 pcs|min 0",
		"Shirt XL|205|Clothes|[]|price 1500|cost 600|2 pcs|min 0|inactive",
		"Soda|202|Drinks|[]|price 90|cost 30|-2 pcs|min 0",
	},
	"square.csv": {
		"Folder|FD-1|Paper|[4006381333931]|price 240|cost 90|11 pcs|min 2",
		"Marker Black|MK-K|Pens|[]|price 195|cost 60|25 pcs|min 0",
		"Marker Pink|MK-P|Pens|[]|price 180|cost 60|0 pcs|min 0|inactive",
	},
	"shopify.csv": {
		"Bowl|BW-1|Kitchen|[036000291452]|price 1500|cost 650|6 pcs|min 0",
		"Hat Grey|HT-G|Clothing|[]|price 1900|cost 800|3 pcs|min 0|inactive",
		"Hat Red|HT-R|Clothing|[]|price 1900|cost 800|0 pcs|min 0|inactive|untracked",
	},
	"stock_export.csv": {"Pen|PN-1|Office|[4006381333931 036000291452]|price 250|cost 125|8 pcs|min 2"},
}

func TestExportImportsAsItIs(t *testing.T) {
	for name, expected := range catalogsByFixture {
		t.Run(name, func(t *testing.T) {
			shop := newImporter(t)

			result := shop.importFile(readFixture(t, name))

			require.Empty(t, result.Problems)
			require.Equal(t, expected, shop.describeCatalog())
		})
	}
}

func TestMappingThatConfirmsThePreviewChangesNothing(t *testing.T) {
	shop := newImporter(t)
	content := readFixture(t, "square.csv")
	for _, column := range shop.previewFile(content).Columns {
		shop.options.Columns = append(shop.options.Columns, schema.ImportColumnMapping{Index: column.Index, Field: column.Field})
	}

	shop.importFile(content)

	require.Equal(t, catalogsByFixture["square.csv"], shop.describeCatalog())
}

func TestFileAsPeopleSaveItGivesTheSameProduct(t *testing.T) {
	shop := newImporter(t)
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Name\tPrice\r\nTé\t1234.50\r\n")
	require.NoError(t, err)

	for _, content := range []string{
		utf16Content,
		"Name,Price\rTé,1234.50\r",
		"sep=;\nName;Price\nTé;1 234,50\n",
		"Name|Price\nTe\u0301|€1,234.50\n",
		"Name, Price\n Té , \"1,234.50 EUR\"\n",
		"Name;Price\nTé;1’234.50\nName;Price\n",
		"Name,Price\nTé,١٢٣٤٫٥٠,\n",
		"Prices, January, final\n\nproduct_name;SALE PRICE\nTé;Rs. 1234.5\n",
	} {
		result := shop.previewFile(content)

		require.Empty(t, result.Problems, content)
		require.Len(t, result.Created, 1, content)
		require.Equal(t, schema.ImportProduct{Row: result.Created[0].Row, Name: "Té", SalePrice: 123450}, result.Created[0], content)
	}
}

func TestInchMarkIsPartOfTheName(t *testing.T) {
	result := newImporter(t).previewFile("Name,Price\n12\" pan,9.00\nLid,2.00\n")

	require.Equal(t, []schema.ImportProduct{{Row: 2, Name: `12" pan`, SalePrice: 900}, {Row: 3, Name: "Lid", SalePrice: 200}}, result.Created)
}

func TestRowsAreNumberedAsInASpreadsheet(t *testing.T) {
	result := newImporter(t).previewFile("Title\n\nName,Price\n\"Two\nlines\",1.00\n\n,\nHoney,abc\n")

	require.Equal(t, []string{"7 invalid_number"}, describeProblems(result))
}

func TestInvalidValueSkipsOnlyItsRow(t *testing.T) {
	shop := newImporter(t)
	for line, expectedCode := range map[string]string{
		"Tea,,4.00638E+12,2.10,,,,":          "barcode_shortened",
		"Tea,1.2E+11,,2.10,,,,":              "sku_shortened",
		"Tea,,código,2.10,,,,":               "invalid_barcode",
		",,5901234123457,1.00,,,,":           "missing_name",
		"Tea,,,,,,,":                         "missing_price",
		"Tea,,,abc,,,,":                      "invalid_number",
		"Tea,,,1.5k,,,,":                     "invalid_number",
		"Tea,,,50¢,,,,":                      "invalid_number",
		"Tea,,,2.10 USD,,,,":                 "other_currency",
		"Tea,,,(2.10),,,,":                   "number_out_of_range",
		"Tea,,,2.105,,,,":                    "too_many_decimals",
		"Tea,,,2.10,oz,,,":                   "unknown_unit",
		"Tea,,,2.10,,maybe,,":                "invalid_boolean",
		"Tea,,,2.10,,,0.19,":                 "ambiguous_tax_rate",
		"Tea,,,2.10,,,,500 g":                "invalid_number",
		"Tea,#N/A,,2.10,,,,":                 "formula_error",
		"Tea,J-1,,2.10,,,,":                  "duplicate_sku",
		"Tea,,,2,10,,,,":                     "extra_cells",
		"Total,,,3.20,,,,":                   "total_row",
		strings.Repeat("a", 201) + ",,,2.10": "text_too_long",
	} {
		result := shop.previewFile("Name,SKU,Barcode,Price,Unit,Active,Tax rate,Stock\nJam,J-1,,3.20,,,,\n" + line)

		require.Equal(t, []string{"3 " + expectedCode}, describeProblems(result), line)
		require.Equal(t, [2]int{1, 1}, [2]int{result.CreateCount, result.SkippedCount}, line)
	}
}

func TestWarningDoesNotSkipItsRow(t *testing.T) {
	result := newImporter(t).importFile("Name,SKU,Barcode,Price,Cost,Stock\nTea,101.0,36000291452,2.10,0.125,1.5\n")

	require.Equal(t, []string{"2 sku_formatted_as_number", "2 barcode_missing_zero", "2 cost_rounded", "2 fractional_stock"}, describeProblems(result))
	require.Equal(t, 1, result.CreateCount)
}

func TestAmbiguousNumberIsRefusedWithItsRowAndValue(t *testing.T) {
	refusal := newImporter(t).requireRefusal("Name;Price\nPen;2\nOven;1.230\n", "ambiguous_number")

	require.Equal(t, map[string]any{"row": 3.0, "column": "Price", "value": "1.230"}, refusal.Details)
}

func TestAmbiguousNumberFollowsTheRestOfTheFile(t *testing.T) {
	shop := newImporter(t)

	require.EqualValues(t, 123000, shop.previewFile("Name;Price\nOven;1.230\nPen;2,50\n").Created[0].SalePrice)
	require.EqualValues(t, 123, shop.previewFile("Name;Price\nOven;1.230\nPen;2.50\n").Created[0].SalePrice)
}

func TestAmbiguousNumberFollowsTheChosenSeparator(t *testing.T) {
	shop := newImporter(t)
	shop.options.DecimalSeparator = new(schema.DecimalSeparatorComma)

	require.EqualValues(t, 123000, shop.previewFile("Name;Price\nOven;1.230\n").Created[0].SalePrice)
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	shop := newImporter(t)
	for content, expectedCode := range map[string]string{
		"Name,Price\nCaf\xe9,1.00\n":          "invalid_encoding",
		"N\x00a\x00m\x00e\x00":                "invalid_encoding",
		"Name,Price\n\"Tea,1.00\nJam,2.00\n":  "malformed_csv",
		"Name,Price\n":                        "empty_file",
		"":                                    "empty_file",
		"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1":    "unsupported_file",
		"PK\x03\x04 and then not a ZIP file":  "damaged_file",
		"Bezeichnung,Preis\nTee,1.00\nEi,2\n": "missing_column",
	} {
		shop.requireRefusal(content, expectedCode)
	}
}

func TestFileWithTooManyRowsIsRefused(t *testing.T) {
	newImporter(t).upload("Name,Price\n"+strings.Repeat("a,1\n", 100_001), true).RequireError(http.StatusRequestEntityTooLarge, "too_many_rows")
}

func TestUnrecognizedColumnsCanBeMapped(t *testing.T) {
	shop := newImporter(t)
	content := "Прайс-лист\nТовар;Цена\nЧай;2,50\n"
	columns := shop.previewFile(content).Columns
	shop.options.Columns = []schema.ImportColumnMapping{
		{Index: columns[0].Index, Field: schema.ImportFieldName}, {Index: columns[1].Index, Field: schema.ImportFieldSalePrice},
	}

	require.Equal(t, []schema.ImportProduct{{Row: 3, Name: "Чай", SalePrice: 250}}, shop.importFile(content).Created)
}

func TestMappedColumnReplacesTheRecognizedOne(t *testing.T) {
	shop := newImporter(t)
	shop.options.Columns = []schema.ImportColumnMapping{{Index: 2, Field: schema.ImportFieldSalePrice}}

	require.EqualValues(t, 300, shop.previewFile("Name,Price,New\nTea,2.00,3.00\n").Created[0].SalePrice)
}

func TestMappingOfAnAbsentColumnIsRefused(t *testing.T) {
	shop := newImporter(t)
	shop.options.Columns = []schema.ImportColumnMapping{{Index: 2, Field: schema.ImportFieldName}}

	shop.requireRefusal("Name,Price\nTea,2.00\n", "invalid_options")
}

const twoStoreFile = "Name,Price [North],In stock [North],Price [South],In stock [South]\nTea,2.00,5,2.40,7\n"

func TestFileWithSeveralStoresNeedsAChoice(t *testing.T) {
	shop := newImporter(t)

	require.Equal(t, []string{"North", "South"}, shop.previewFile(twoStoreFile).StoreGroups)
	shop.requireRefusal(twoStoreFile, "store_group_required")
}

func TestChosenStoreGroupGivesPriceAndStock(t *testing.T) {
	shop := newImporter(t)
	shop.options.StoreGroup = "South"

	shop.importFile(twoStoreFile)

	tea := shop.listProducts()[0]
	require.EqualValues(t, 240, tea.SalePrice)
	require.Equal(t, 7*money.One, shop.GetQuantity(shop.StoreID, tea.ID))
}
