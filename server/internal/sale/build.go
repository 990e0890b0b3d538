package sale

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// buildSale checks the arithmetic of input from the prices that it carries. The customer has
// already paid, so a product or setting that has changed since marks the sale and never refuses it.
func buildSale(db *gorm.DB, principal access.Principal, input schema.SaleInput, rescaling store.Rescaling, now time.Time) (sale, error) {
	saleStore, err := principal.RequireStore(input.StoreID)
	if err != nil {
		return sale{}, err
	}
	createdAt := store.ClampDeviceTime(input.CreatedAt, now).Truncate(time.Microsecond)
	localDate, err := saleStore.ToLocalDate(createdAt)
	if err != nil {
		return sale{}, err
	}
	contentHash, err := hashContent(input)
	if err != nil {
		return sale{}, err
	}
	productsByID, err := product.LoadProducts(db, principal.OrganizationID, listProductIDs(input.Lines))
	if err != nil {
		return sale{}, err
	}

	result := sale{
		OrganizationID:        principal.OrganizationID,
		ID:                    input.ID,
		StoreID:               input.StoreID,
		CashierMembershipID:   principal.MembershipID,
		SubmitterMembershipID: principal.MembershipID,
		Method:                input.Method,
		TaxIncluded:           input.TaxIncluded,
		ShiftID:               input.ShiftID,
		ContentHash:           contentHash,
		LocalDate:             database.Date(localDate),
		CreatedAt:             createdAt,
	}
	if input.CashierMembershipID != nil {
		result.CashierMembershipID = *input.CashierMembershipID
	}
	for _, line := range input.Lines {
		if err := result.addLine(line, productsByID); err != nil {
			return sale{}, err
		}
	}
	if result.Total != input.Total {
		return sale{}, apperror.Invalid("total_mismatch", "total is %d, but the lines add up to %d", input.Total, result.Total)
	}
	if err := result.setPayment(input); err != nil {
		return sale{}, err
	}
	if err := result.convertAmounts(rescaling); err != nil {
		return sale{}, err
	}
	result.sumProfit()
	result.Marks, err = listMarks(db, principal, result, productsByID)
	return result, err
}

func (s *sale) addLine(input schema.SaleLineInput, productsByID map[uuid.UUID]product.Product) error {
	line := saleLine{
		LineNumber: len(s.Lines) + 1,
		Qty:        input.Qty,
		Price:      input.Price,
		Discount:   input.Discount,
		TaxRate:    input.TaxRate,
	}
	switch {
	case input.Qty == 0:
		return apperror.Invalid("invalid_quantity", "qty of line %d is 0", line.LineNumber)
	case input.ProductID != nil:
		sold := productsByID[*input.ProductID]
		line.ProductID, line.Name, line.Unit, line.UnitCost = input.ProductID, sold.Name, sold.Unit, sold.PurchasePrice
	case input.Barcode != nil:
		line.Barcode, line.Name, line.Unit = new(product.NormalizeBarcode(*input.Barcode)), *input.Barcode, schema.UnitPcs
	default:
		return apperror.Invalid("unknown_product", "line %d has neither productId nor barcode", line.LineNumber)
	}

	price, err := money.PriceLine(money.Line{Qty: line.Qty, Price: line.Price, Discount: line.Discount, TaxRate: line.TaxRate}, s.TaxIncluded)
	if err != nil {
		return err
	}
	line.Tax, line.Total = price.Tax, price.Total
	s.Lines = append(s.Lines, line)
	s.Discount += line.Discount
	s.Tax += line.Tax
	s.Total += line.Total
	return nil
}

func (s *sale) setPayment(input schema.SaleInput) error {
	if input.Method == schema.PaymentMethodCard {
		s.CardAmount = s.Total
		return nil
	}
	if input.Method == schema.PaymentMethodSplit {
		if input.CardAmount == nil || *input.CardAmount == 0 || *input.CardAmount >= s.Total {
			return apperror.Invalid("invalid_split", "cardAmount must be above 0 and below total %d", s.Total)
		}
		s.CardAmount = *input.CardAmount
	}
	s.CashAmount, s.Tendered = s.Total-s.CardAmount, input.Tendered
	if input.Tendered == nil || *input.Tendered < s.CashAmount {
		return apperror.Invalid("tendered_too_small", "tendered must be at least the cash amount %d", s.CashAmount)
	}
	return nil
}

// sumProfit leaves out the lines whose cost is unknown, which would count as all profit.
func (s *sale) sumProfit() {
	for _, line := range s.Lines {
		if line.UnitCost == 0 {
			s.RevenueWithoutCost += line.Total
			continue
		}
		cost := line.Qty.ToBigDecimal().Mul(decimal.NewFromInt(line.UnitCost))
		s.Profit = decimal.NewNullDecimal(s.Profit.Decimal.Add(decimal.NewFromInt(line.Total - line.Tax)).Sub(cost))
	}
}

func listProductIDs(lines []schema.SaleLineInput) []uuid.UUID {
	var ids []uuid.UUID
	for _, line := range lines {
		if line.ProductID != nil {
			ids = append(ids, *line.ProductID)
		}
	}
	return ids
}

// hashContent is stored, so a new property of SaleInput must be omitted from JSON when it is absent.
func hashContent(input schema.SaleInput) (string, error) {
	input.CreatedAt = input.CreatedAt.UTC()
	// An offset can move a valid timestamp out of the years that JSON can encode.
	if year := input.CreatedAt.Year(); year < 0 || year > 9999 {
		return "", apperror.New(http.StatusBadRequest, "invalid_request", "createdAt has the year %d in UTC", year)
	}
	encoded, err := json.Marshal(input)
	hash := sha256.Sum256(encoded)
	return hex.EncodeToString(hash[:]), err
}
