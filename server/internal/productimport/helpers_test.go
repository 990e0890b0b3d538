package productimport_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

const barcode = "4006381333931"

// importer uploads files as the owner of a shop.
type importer struct {
	*test.Shop
	options schema.ProductImportOptions
	t       testing.TB
}

func newImporter(t testing.TB) *importer {
	return &importer{Shop: test.NewShop(t), t: t}
}

func (i *importer) upload(content string, isDryRun bool) test.Response {
	options, err := json.Marshal(i.options)
	require.NoError(i.t, err)
	return i.Owner.Upload(http.MethodPost, "/product-imports", test.File{ContentType: "text/csv", Content: []byte(content)},
		map[string]string{"storeId": i.StoreID.String(), "dryRun": strconv.FormatBool(isDryRun), "options": string(options)})
}

func (i *importer) previewFile(content string) schema.ProductImportResult {
	return test.Decode[schema.ProductImportResult](i.upload(content, true))
}

func (i *importer) importFile(content string) schema.ProductImportResult {
	return test.Decode[schema.ProductImportResult](i.upload(content, false))
}

func (i *importer) requireRefusal(content, expectedCode string) schema.Error {
	i.t.Helper()
	return i.upload(content, false).RequireError(http.StatusUnprocessableEntity, expectedCode)
}

// listProducts returns the catalog sorted by name.
func (i *importer) listProducts() []schema.Product {
	products := test.Decode[schema.ProductPage](i.Owner.Get("/products")).Items
	slices.SortStableFunc(products, func(a, b schema.Product) int { return strings.Compare(a.Name, b.Name) })
	return products
}

// describeCatalog returns one line per product, with its stock.
func (i *importer) describeCatalog() (lines []string) {
	for _, p := range i.listProducts() {
		line := fmt.Sprintf("%s|%s|%s|%v|price %d|cost %d|%s %s|min %s",
			p.Name, p.SKU, p.Category, p.Barcodes, p.SalePrice, *p.PurchasePrice, i.GetQuantity(i.StoreID, p.ID), p.Unit, p.MinStock)
		if !p.Active {
			line += "|inactive"
		}
		if !p.TracksStock {
			line += "|untracked"
		}
		if p.AsksPrice {
			line += "|asks price"
		}
		lines = append(lines, line)
	}
	return lines
}

func readFixture(t *testing.T, name string) string {
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return string(content)
}

func describeProblems(result schema.ProductImportResult) (lines []string) {
	for _, problem := range result.Problems {
		lines = append(lines, fmt.Sprintf("%d %s", problem.Row, problem.Code))
	}
	return lines
}
