package seed

import (
	"context"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// Prices are in cents. The barcodes have the prefix 952, which GS1 reserves for demonstrations.
//
//go:embed products.csv
var productsCSV string

type catalogItem struct {
	schema.ProductInput
	id uuid.UUID
	// finalStock is Main Street's level after the last sale.
	finalStock money.Decimal
	// popularity is the item's relative share of sale lines.
	popularity int
}

func (s *seeder) createCatalog(ctx context.Context) error {
	records, err := csv.NewReader(strings.NewReader(productsCSV)).ReadAll()
	if err != nil {
		return err
	}
	header := records[0]
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, column := range header {
			row[column] = record[index]
		}
		item, err := parseCatalogItem(row)
		if err != nil {
			return fmt.Errorf("products.csv, sku %s: %w", row["sku"], err)
		}
		item.id = s.generateID()
		if _, err := s.products.SaveProduct(ctx, s.owner, item.id, item.ProductInput); err != nil {
			return err
		}
		s.catalog = append(s.catalog, item)
	}
	return nil
}

func parseCatalogItem(row map[string]string) (catalogItem, error) {
	var parseErrors []error
	parseInteger := func(column string) int {
		value, err := strconv.Atoi(row[column])
		parseErrors = append(parseErrors, err)
		return value
	}
	parseDecimal := func(column string) money.Decimal {
		value, err := money.ParseDecimal(row[column])
		parseErrors = append(parseErrors, err)
		return value
	}

	item := catalogItem{
		ProductInput: schema.ProductInput{
			SKU:           row["sku"],
			Name:          row["name"],
			Category:      row["category"],
			Barcodes:      strings.Fields(row["barcode"]),
			Unit:          schema.Unit(row["unit"]),
			SalePrice:     int64(parseInteger("sale_price")),
			PurchasePrice: int64(parseInteger("purchase_price")),
			MinStock:      parseDecimal("min_stock"),
			Active:        row["kind"] != "inactive",
			AsksPrice:     row["kind"] == "open_price",
			TracksStock:   new(row["kind"] != "open_price"),
		},
		finalStock: parseDecimal("stock"),
		popularity: parseInteger("popularity"),
	}
	if row["tax_rate"] != "" {
		item.TaxRate = new(parseDecimal("tax_rate"))
	}
	return item, errors.Join(parseErrors...)
}

// createOpeningStock must follow everything that schedules a movement in store.
func (s *seeder) createOpeningStock(store *seedStore) error {
	var movements []stock.Movement
	for _, item := range s.catalog {
		finalStock := item.finalStock
		if !store.isMainStreet() && item.Active {
			finalStock = item.MinStock + money.Decimal(1+s.random.IntN(12))*money.One
		}
		if quantity := finalStock - store.getNetChange(item.id, s.endTime); quantity != 0 {
			movements = append(movements, stock.Movement{ProductID: item.id, QuantityDelta: quantity, OccurredAt: s.simulatedTime})
		}
	}
	return stock.ApplyMovements(s.tx, stock.Document{
		OrganizationID: s.owner.OrganizationID,
		StoreID:        store.id,
		Kind:           schema.MovementKindOpening,
		ID:             s.generateID(),
		MembershipID:   s.owner.MembershipID,
	}, movements)
}
