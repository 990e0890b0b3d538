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

const barcode = "4006381333931"

func listChanges(member test.Member, cursor string) schema.ProductPage {
	return test.Decode[schema.ProductPage](member.Get("/products?cursor=" + cursor))
}

func TestDuplicateBarcodeNamesItsOwnerAndSavesNothing(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Pen", 250, barcode))

	refusal := shop.Owner.Put("/products/"+uuid.NewString(), test.BuildProduct("Pencil", 100, barcode)).
		RequireError(http.StatusConflict, "duplicate_barcode")

	require.Equal(t, "Pen", refusal.Details["productName"])
	require.Equal(t, 1, shop.Server.CountRows("products"))
}

func TestUPCAAndItsEAN13AreOneBarcode(t *testing.T) {
	for stored, saved := range map[string]string{"036000291452": "0036000291452", "0036000291452": "036000291452"} {
		t.Run(stored, func(t *testing.T) {
			shop := test.NewShop(t)
			shop.AddProduct(test.BuildProduct("Tissues", 250, stored))

			shop.Owner.Put("/products/"+uuid.NewString(), test.BuildProduct("Napkins", 100, saved)).
				RequireError(http.StatusConflict, "duplicate_barcode")
		})
	}
}

func TestDuplicateSKUIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Pen", 250)
	input.SKU = "PN-1"
	shop.AddProduct(input)

	shop.Owner.Put("/products/"+uuid.NewString(), input).RequireError(http.StatusConflict, "duplicate_sku")
}

func TestOrganizationsMayShareABarcode(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Pen", 250, barcode))

	saved := shop.Server.ConnectShop().AddProduct(test.BuildProduct("Pen", 250, barcode))

	require.Equal(t, []string{barcode}, saved.Barcodes)
}

func TestDeletingAProductFreesItsBarcode(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250, barcode))
	shop.Owner.Delete("/products/" + pen.ID.String()).RequireStatus(http.StatusNoContent)

	shop.Owner.Put("/products/"+uuid.NewString(), test.BuildProduct("Pencil", 100, barcode)).RequireStatus(http.StatusOK)
}

func TestProductWithSalesCannotBeDeleted(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))
	shop.Sell(shop.BuildSale(test.BuildLine(pen, money.One)))

	shop.Owner.Delete("/products/"+pen.ID.String()).RequireError(http.StatusConflict, "product_has_sales")
}

func TestNULInNameIsRefused(t *testing.T) {
	shop := test.NewShop(t)

	shop.Owner.Put("/products/"+uuid.NewString(), test.BuildProduct("Pen\x00", 250)).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func TestCursorReturnsOnlyLaterChanges(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Unchanged", 100))
	deleted := shop.AddProduct(test.BuildProduct("Deleted", 100))
	cursor := listChanges(shop.Owner, "").Cursor
	added := shop.AddProduct(test.BuildProduct("Added", 100))
	shop.Owner.Delete("/products/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	page := listChanges(shop.Owner, cursor)

	require.Len(t, page.Items, 1)
	require.Equal(t, added.ID, page.Items[0].ID)
	require.Equal(t, []uuid.UUID{deleted.ID}, page.DeletedIDs)
}

func TestPagingSplitsRowsThatShareAVersion(t *testing.T) {
	shop := test.NewShop(t)
	shop.Server.Exec(`
		INSERT INTO products (organization_id, id, name, sku, barcodes, sale_price, purchase_price, unit, min_stock, active, version, updated_at)
		SELECT ?, gen_random_uuid(), 'Pen', '', '[]', 1, 1, 'pcs', 0, true, 1, now() FROM generate_series(1, 5003)`, shop.OrganizationID)

	first := listChanges(shop.Owner, "")
	second := listChanges(shop.Owner, first.Cursor)

	require.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	require.Len(t, append(first.Items, second.Items...), 5003)
}

func TestCursorOfAnOlderEpochResets(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Pen", 250))
	cursor := listChanges(shop.Owner, "").Cursor
	shop.Server.Exec("UPDATE sync_state SET sync_epoch = gen_random_uuid()")

	page := listChanges(shop.Owner, cursor)

	require.True(t, page.Reset)
	require.Len(t, page.Items, 1)
}

func TestCashierReceivesNoPurchasePrice(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Pen", 250))

	page := listChanges(shop.AddMember(schema.RoleCashier, shop.StoreID), "")

	require.Nil(t, page.Items[0].PurchasePrice)
}
