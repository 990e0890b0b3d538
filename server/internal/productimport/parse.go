package productimport

import (
	"slices"
	"strings"
	"unicode/utf8"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// The limits of the ProductInput schema.
const (
	maxNameLength     = 200
	maxSKULength      = 64
	maxCategoryLength = 100
	maxBarcodeCount   = 20
)

// A variant's row leaves these blank when they equal those of the first row with its handle.
var inheritedRoles = []role{roleName, roleCategory, roleSoldByWeight, roleActive, roleTracksStock}

// value is a cell with the header of its column.
type value struct {
	cell
	header string
}

// rowParser turns the records of one file into rows.
type rowParser struct {
	layout       *layout
	organization schema.Organization
	separator    schema.DecimalSeparator

	// The record being parsed, the first record with its handle if it is a further variant, and its result.
	record, parent record
	row            *row
	// err is the first problem that refuses the whole file.
	err error
}

// parseRows returns a row for each record of the selected store group that says something about a product.
// Error code: ambiguous_number.
func parseRows(source *layout, organization schema.Organization, separator *schema.DecimalSeparator, isDelimited bool) ([]*row, error) {
	parser := rowParser{layout: source, organization: organization}
	if separator != nil {
		parser.separator = *separator
	} else {
		parser.separator = detectDecimalSeparator(source)
	}
	usualCellCount := getUsualCellCount(source.records)

	var rows []*row
	parentsByHandle := map[string]record{}
	for _, current := range source.records {
		parser.record, parser.parent, parser.row = current, record{}, &row{number: current.number}
		handle := foldWord(parser.getValue(roleHandle).text)
		if handle != "" && parser.getValue(roleName).text != "" {
			parentsByHandle[handle] = current
		}
		if !parser.isProductRecord() {
			continue
		}
		if parser.getValue(roleName).text == "" {
			parser.parent = parentsByHandle[handle]
		}

		if isDelimited && hasExtraCells(current, len(source.header.cells), usualCellCount) {
			parser.row.skip("extra_cells", "", current.cells[0].text)
		} else {
			parser.parseFields()
		}
		if parser.err != nil {
			return nil, parser.err
		}
		rows = append(rows, parser.row)
	}
	return rows, nil
}

// isProductRecord is false for a repeated header, another store's row, and a row such
// as Shopify's image rows, which has values only in columns that are not imported.
func (p *rowParser) isProductRecord() bool {
	if store := p.getValue(roleStore).text; store != "" && store != p.layout.storeGroup {
		return false
	}
	return slices.ContainsFunc(p.layout.columns, func(c column) bool {
		text := p.record.getCell(c.index).text
		return c.role.toField() != schema.ImportFieldIgnored && text != "" && text != c.header
	})
}

func getUsualCellCount(records []record) (usualCellCount int) {
	frequencies := map[int]int{}
	for _, record := range records {
		if frequencies[len(record.cells)]++; frequencies[len(record.cells)] > frequencies[usualCellCount] {
			usualCellCount = len(record.cells)
		}
	}
	return usualCellCount
}

// hasExtraCells detects an unquoted delimiter inside a value, which shifts the values after it into other columns.
func hasExtraCells(current record, headerCellCount, usualCellCount int) bool {
	extraCells := current.cells[min(len(current.cells), headerCellCount):]
	return len(current.cells) > max(headerCellCount, usualCellCount) ||
		slices.ContainsFunc(extraCells, func(c cell) bool { return c.text != "" })
}

// listValues returns the record's cells of role, except for blank ones.
func (p *rowParser) listValues(r role) (values []value) {
	for _, column := range p.layout.columnsByRole[r] {
		cell := p.record.getCell(column.index)
		if cell.text == "" && slices.Contains(inheritedRoles, r) {
			cell = p.parent.getCell(column.index)
		}
		if cell.text != "" && !placeholderPattern.MatchString(cell.text) {
			values = append(values, value{cell: cell, header: column.header})
		}
	}
	return values
}

// getValue returns the first of listValues, or a value without text.
func (p *rowParser) getValue(r role) value {
	if values := p.listValues(r); len(values) > 0 {
		return values[0]
	}
	return value{}
}

func (p *rowParser) skip(code string, source value) {
	p.row.skip(code, source.header, source.text)
}

func (p *rowParser) parseFields() {
	result := p.row
	result.name = p.parseText(p.getFullName(), maxNameLength)
	result.category = p.parseText(p.getValue(roleCategory), maxCategoryLength)
	result.sku = p.parseSKU(p.getValue(roleSKU))
	result.barcodes = p.parseBarcodes(p.listValues(roleBarcode))
	if result.sku == "" && len(result.barcodes) == 0 && totalLabels[foldWord(result.name)] {
		p.skip("total_row", p.getValue(roleName))
		return
	}

	if price := p.getValue(roleSalePrice); strings.EqualFold(price.text, variablePriceWord) {
		result.asksPrice = true
	} else {
		result.salePrice = p.parseSalePrice(price)
	}
	result.purchasePrice = p.parsePurchasePrice(p.getValue(rolePurchasePrice))
	result.unit = p.parseUnit()
	result.stock = p.parseQuantity(p.getValue(roleStock), -money.MaxQuantity)
	result.minStock = p.parseQuantity(p.getValue(roleMinStock), 0)
	result.taxRate = p.parseTaxRate(p.getValue(roleTaxRate))

	result.active = p.parseBoolean(p.getValue(roleActive))
	if isArchived := p.parseBoolean(p.getValue(roleArchived)); isArchived != nil && result.active == nil {
		result.active = new(!*isArchived)
	}
	result.tracksStock = p.parseBoolean(p.getValue(roleTracksStock))
	if p.layout.hasRole(roleInventoryTracker) && result.tracksStock == nil {
		result.tracksStock = new(p.getValue(roleInventoryTracker).text != "")
	}
}

// getFullName appends the variant to the name, except for what Shopify and Square call a product's only variant.
func (p *rowParser) getFullName() value {
	name := p.getValue(roleName)
	if name.text == "" {
		return name
	}
	for _, option := range p.listValues(roleOption) {
		if !strings.EqualFold(option.text, "Default Title") {
			name.text += " " + option.text
		}
	}
	if variation := p.getValue(roleVariation); !strings.EqualFold(variation.text, "Regular") {
		name.text += " " + variation.text
	}
	return name
}

func (p *rowParser) parseText(source value, maxLength int) string {
	source.text = strings.Join(strings.Fields(source.text), " ")
	p.checkText(source, maxLength)
	return source.text
}

func (p *rowParser) checkText(source value, maxLength int) {
	if utf8.RuneCountInString(source.text) > maxLength {
		p.skip("text_too_long", source)
	} else if formulaErrorPattern.MatchString(source.text) {
		p.skip("formula_error", source)
	}
}

func (p *rowParser) parseBoolean(source value) *bool {
	if source.text == "" {
		return nil
	}
	result, isKnown := booleansByWord[foldWord(source.text)]
	if !isKnown {
		p.skip("invalid_boolean", source)
	}
	return &result
}

func (p *rowParser) parseUnit() schema.Unit {
	if source := p.getValue(roleUnit); source.text != "" {
		unit, isKnown := unitsByWord[foldWord(source.text)]
		if !isKnown {
			p.skip("unknown_unit", source)
		}
		return unit
	}
	switch isWeighed := p.parseBoolean(p.getValue(roleSoldByWeight)); {
	case isWeighed == nil:
		return ""
	case *isWeighed:
		return schema.UnitKg
	default:
		return schema.UnitPcs
	}
}
