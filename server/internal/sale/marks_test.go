package sale_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func buildUnknownLine(barcode string, price int64) schema.SaleLineInput {
	return schema.SaleLineInput{Barcode: &barcode, Qty: money.One, Price: price}
}

func buildDiscountedSale(shop *test.Shop, discounted schema.Product) schema.SaleInput {
	line := test.BuildLine(discounted, money.One)
	line.Discount = 50
	return shop.BuildSale(line)
}

func TestAddedTaxRaisesTheTotal(t *testing.T) {
	shop := test.NewShop(t)
	shop.Server.Exec("UPDATE organizations SET default_tax_rate = 5, tax_included = false")
	line := test.BuildLine(shop.AddProduct(test.BuildProduct("Coffee", 990)), money.One)
	line.TaxRate = 5 * money.One
	input := shop.BuildSale(line)
	input.TaxIncluded, input.Total = false, 1040

	sold := shop.Sell(input)

	require.Equal(t, []int64{50, 1040}, []int64{sold.Lines[0].Tax, sold.Total})
	require.Empty(t, sold.Marks)
}

func TestIncludedTaxLeavesTheTotal(t *testing.T) {
	shop := test.NewShop(t)
	line := test.BuildLine(shop.AddProduct(test.BuildProduct("Wine", 1210)), money.One)
	line.TaxRate = 21 * money.One

	sold := shop.Sell(shop.BuildSale(line))

	require.Equal(t, []int64{210, 1210}, []int64{sold.Lines[0].Tax, sold.Total})
}

func TestSaleAtOutdatedTaxRateIsKeptAndMarked(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	shop.Server.Exec("UPDATE organizations SET default_tax_rate = 7")

	sold := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One)))

	require.Equal(t, []schema.SaleMark{schema.SaleMarkTaxDiffers}, sold.Marks)
}

func TestWeighedLineRoundsHalfAwayFromZero(t *testing.T) {
	shop := test.NewShop(t)

	sold := shop.Sell(shop.BuildSale(test.BuildLine(addWeighedProduct(shop, 380), 575)))

	require.Equal(t, int64(219), sold.Total)
}

func TestCashierDiscountIsKeptAndMarkedWhenNotAllowed(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)

	sold := test.Decode[schema.Sale](cashier.Post("/sales", buildDiscountedSale(shop, chocolate)))

	require.Equal(t, []schema.SaleMark{schema.SaleMarkDiscountNotAllowed}, sold.Marks)
}

func TestCashierDiscountIsNotMarkedWhenAllowed(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	shop.Server.Exec("UPDATE organizations SET cashiers_can_discount = true")
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)

	sold := test.Decode[schema.Sale](cashier.Post("/sales", buildDiscountedSale(shop, chocolate)))

	require.Empty(t, sold.Marks)
}

func TestDiscountIsJudgedByTheSellerAndNotTheSubmitter(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := buildDiscountedSale(shop, chocolate)
	input.CashierMembershipID = new(shop.AddMember(schema.RoleCashier, shop.StoreID).MembershipID)

	require.Equal(t, []schema.SaleMark{schema.SaleMarkDiscountNotAllowed}, shop.Sell(input).Marks)
}

func TestUnknownBarcodeIsSoldAndMarked(t *testing.T) {
	shop := test.NewShop(t)

	sold := shop.Sell(shop.BuildSale(buildUnknownLine("4006381333931", 199)))

	require.Equal(t, "4006381333931", sold.Lines[0].Name)
	require.Equal(t, []schema.SaleMark{schema.SaleMarkUnknownProduct}, sold.Marks)
	require.Zero(t, shop.Server.CountRows("stock_movements"))
}

func TestColleagueSubmitsQueuedSaleOfDeactivatedMember(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	seller, colleague := shop.AddMember(schema.RoleCashier, shop.StoreID), shop.AddMember(schema.RoleCashier, shop.StoreID)
	shop.Server.Exec("UPDATE memberships SET active = false WHERE id = ?", seller.MembershipID)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.CashierMembershipID = &seller.MembershipID

	sold := test.Decode[schema.Sale](colleague.Post("/sales", input))

	var submitterID uuid.UUID
	require.NoError(t, shop.Server.DB.Raw("SELECT submitter_membership_id FROM sales").Row().Scan(&submitterID))
	require.Equal(t, seller.MembershipID, sold.CashierMembershipID)
	require.Equal(t, colleague.MembershipID, submitterID)
}
