package product_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func updateProducts(shop *test.Shop, update schema.ProductBulkUpdate, ids ...uuid.UUID) test.Response {
	update.ProductIDs = ids
	return shop.Owner.Patch("/products", update)
}

func assignBarcodes(shop *test.Shop, ids ...uuid.UUID) []schema.Product {
	return test.Decode[schema.ProductList](shop.Owner.Post("/internal-barcodes", schema.ProductSelection{ProductIDs: ids})).Items
}

func TestBulkEditSyncsOnlyTheGivenFieldsOfTheSelection(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250, barcode))
	shop.AddProduct(test.BuildProduct("Pencil", 100))
	cursor := listChanges(shop.Owner, "").Cursor

	updateProducts(shop, schema.ProductBulkUpdate{Category: new(" Office "), Active: new(false)}, pen.ID).RequireStatus(http.StatusOK)

	changes := listChanges(shop.Owner, cursor).Items
	require.Len(t, changes, 1)
	pen.Category, pen.Active, pen.UpdatedAt = "Office", false, changes[0].UpdatedAt
	require.Equal(t, pen, changes[0])
}

func TestPriceChangeIsRoundedAndAppliedOncePerProduct(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 105))

	list := test.Decode[schema.ProductList](updateProducts(shop, schema.ProductBulkUpdate{SalePriceChange: new(10 * money.One)}, pen.ID, pen.ID))

	require.Len(t, list.Items, 1)
	require.EqualValues(t, 116, list.Items[0].SalePrice)
}

func TestBulkEditRestoresTheDefaultTaxRate(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Pen", 250)
	input.TaxRate = new(7 * money.One)
	pen := shop.AddProduct(input)

	updateProducts(shop, schema.ProductBulkUpdate{UsesDefaultTaxRate: true}, pen.ID).RequireStatus(http.StatusOK)

	require.Nil(t, listChanges(shop.Owner, "").Items[0].TaxRate)
}

func TestBulkEditRefusesAPriceAboveTheMaximum(t *testing.T) {
	shop := test.NewShop(t)
	yacht := shop.AddProduct(test.BuildProduct("Yacht", money.MaxAmount))

	updateProducts(shop, schema.ProductBulkUpdate{SalePriceChange: new(money.One)}, yacht.ID).
		RequireError(http.StatusUnprocessableEntity, "amount_too_large")
}

func TestBulkEditRefusesAPriceTogetherWithAPriceChange(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))

	updateProducts(shop, schema.ProductBulkUpdate{SalePrice: new(int64(1)), SalePriceChange: new(money.One)}, pen.ID).
		RequireError(http.StatusUnprocessableEntity, "conflicting_changes")
}

func TestBulkEditRefusesAProductOfAnotherOrganization(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.Server.ConnectShop().AddProduct(test.BuildProduct("Pen", 250))

	updateProducts(shop, schema.ProductBulkUpdate{Active: new(false)}, pen.ID).
		RequireError(http.StatusUnprocessableEntity, "unknown_product")
}

func TestBulkEditOmitsADeletedProduct(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))
	shop.Owner.Delete("/products/" + pen.ID.String()).RequireStatus(http.StatusNoContent)

	list := test.Decode[schema.ProductList](updateProducts(shop, schema.ProductBulkUpdate{Active: new(true)}, pen.ID))

	require.Empty(t, list.Items)
}

func TestInternalBarcodeIsAnEAN13WithPrefix04(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))

	assigned := assignBarcodes(shop, pen.ID)[0].Barcodes[0]

	require.Regexp(t, `^04\d{11}$`, assigned)
	weightedSum := 0
	for index, digit := range assigned {
		weightedSum += int(digit-'0') * (1 + 2*(index%2))
	}
	require.Zero(t, weightedSum%10)
}

func TestProductWithABarcodeGetsNoInternalOne(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250, barcode))

	require.Equal(t, []string{barcode}, assignBarcodes(shop, pen.ID)[0].Barcodes)
}
