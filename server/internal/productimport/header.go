package productimport

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tillory/server/internal/schema"
)

// role is the meaning of a column: a schema.ImportField, or one of the columns of
// other programs' exports that give a field's value in another form.
type role string

const (
	roleName          = role(schema.ImportFieldName)
	roleSKU           = role(schema.ImportFieldSKU)
	roleBarcode       = role(schema.ImportFieldBarcode)
	roleSalePrice     = role(schema.ImportFieldSalePrice)
	rolePurchasePrice = role(schema.ImportFieldPurchasePrice)
	roleUnit          = role(schema.ImportFieldUnit)
	roleStock         = role(schema.ImportFieldStock)
	roleMinStock      = role(schema.ImportFieldMinStock)
	roleCategory      = role(schema.ImportFieldCategory)
	roleTaxRate       = role(schema.ImportFieldTaxRate)
	roleActive        = role(schema.ImportFieldActive)
	roleTracksStock   = role(schema.ImportFieldTracksStock)
	roleIgnored       = role(schema.ImportFieldIgnored)

	roleOption           role = "option"           // Loyverse, Shopify: a suffix of the name
	roleVariation        role = "variation"        // Square: a suffix of the name
	roleSoldByWeight     role = "soldByWeight"     // Loyverse: the unit
	roleArchived         role = "archived"         // Square: the opposite of active
	roleInventoryTracker role = "inventoryTracker" // Shopify: blank when stock is not tracked
	roleHandle           role = "handle"           // Loyverse, Shopify: groups a product's variants
	roleStore            role = "store"            // Our stock export: the row's store group
)

// toField returns the field that the preview shows for a column with this role.
func (r role) toField() schema.ImportField {
	switch r {
	case roleOption, roleVariation:
		return schema.ImportFieldName
	case roleSoldByWeight:
		return schema.ImportFieldUnit
	case roleArchived:
		return schema.ImportFieldActive
	case roleInventoryTracker:
		return schema.ImportFieldTracksStock
	case roleHandle, roleStore:
		return schema.ImportFieldIgnored
	default:
		return schema.ImportField(r)
	}
}

// When a file has several headers of one role, the one listed first is used.
//
//nolint:misspell // Half of the headers are Spanish.
var headersByRole = map[role][]string{
	roleName: {
		"name", "item name", "product name", "title", "nombre", "nombre del producto", "nombre del artículo", "título",
		"product", "item", "article", "producto", "artículo", "description", "descripción",
	},
	roleSKU: {
		"sku", "variant sku", "item code", "product code", "item number", "article number", "reference", "referencia",
		"ref", "código de producto", "código interno", "code", "código", "clave",
	},
	roleBarcode: {
		"barcode", "barcodes", "variant barcode", "variant barcodes", "barcode 1", "barcode 2", "barcode 3", "gtin", "ean", "ean13",
		"upc", "ean/upc", "upc/ean", "código de barras", "códigos de barras", "código de barra", "código barras",
	},
	roleSalePrice: {
		"price", "sale price", "sales price", "selling price", "retail price", "variant price", "default price", "unit price",
		"precio de venta", "precio venta", "pvp", "precio", "precio por defecto", "precio unitario",
	},
	rolePurchasePrice: {
		"cost", "purchase price", "cost price", "buying price", "unit cost", "default unit cost", "cost per item", "purchase cost",
		"costo", "coste", "precio de compra", "precio compra", "precio de costo", "precio de coste", "costo unitario",
	},
	roleUnit: {"unit", "unit of measure", "uom", "unidad", "unidad de medida"},
	roleStock: {
		"stock", "in stock", "current quantity", "variant inventory qty", "inventory quantity", "on hand", "stock quantity",
		"quantity", "qty", "inventory", "existencias", "existencia", "en inventario", "en stock", "inventario", "cantidad",
	},
	roleMinStock: {
		"min stock", "minimum stock", "low stock", "stock alert count", "reorder point", "reorder level", "minimum",
		"stock mínimo", "stock mín", "existencias mínimas", "existencias bajas", "inventario bajo", "mínimo",
	},
	roleCategory: {
		"category", "reporting category", "categories", "type", "product type", "product category", "department",
		"categoría", "familia", "departamento",
	},
	roleTaxRate: {"tax rate", "vat rate", "vat", "tax", "tasa de impuesto", "tipo de iva", "iva", "impuesto"},
	roleActive:  {"active", "available for sale", "status", "activo", "disponible para la venta", "estado"},
	roleTracksStock: {
		"track stock", "tracks stock", "track inventory", "seguir el inventario", "controlar stock", "controlar inventario",
	},
	roleOption: {
		"option 1 value", "option 2 value", "option 3 value", "opción 1 valor", "opción 2 valor", "opción 3 valor",
	},
	roleVariation:        {"variation name", "variant", "nombre de la variante", "variante"},
	roleSoldByWeight:     {"sold by weight", "vendido por peso"},
	roleArchived:         {"archived", "archivado"},
	roleInventoryTracker: {"variant inventory tracker", "inventory tracker"},
	roleHandle:           {"handle", "url handle"},
	roleStore:            {"store", "tienda"},
}

// meaning is a recognized header. A lower rank takes precedence.
type meaning struct {
	role role
	rank int
}

var meaningsByHeader = indexHeaders()

func indexHeaders() map[string]meaning {
	meanings := map[string]meaning{}
	for role, headers := range headersByRole {
		for rank, header := range headers {
			meanings[foldWord(header)] = meaning{role: role, rank: rank}
		}
	}
	return meanings
}

var (
	// Loyverse writes "In stock [Main]", Square "Current Quantity Main".
	storeSuffixPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(.+?)\s*\[(.+)\]$`),
		regexp.MustCompile(`(?i)^(current quantity|stock alert count|price) (.+)$`),
	}
	// "Price (EUR)", "Price EUR", "Stock [kg]".
	annotationPattern = regexp.MustCompile(`\s*(\(.*\)|\[.*\]|\s[A-Z]{3})$`)
)

// recognizeHeader returns the meaning of header, and the store that it names, if any.
// A price column can name only one of knownGroups, because "Price [EUR]" names no store.
func recognizeHeader(header string, knownGroups []string) (result meaning, storeGroup string) {
	for _, pattern := range storeSuffixPatterns {
		if match := pattern.FindStringSubmatch(header); match != nil {
			base := meaningsByHeader[foldWord(match[1])]
			isPerStore := base.role == roleStock || base.role == roleMinStock || base.role == roleActive
			if isPerStore || base.role == roleSalePrice && slices.Contains(knownGroups, match[2]) {
				return base, match[2]
			}
		}
	}
	for _, candidate := range []string{header, annotationPattern.ReplaceAllString(header, "")} {
		if found, isRecognized := meaningsByHeader[foldWord(candidate)]; isRecognized {
			return found, ""
		}
	}
	return meaning{role: roleIgnored}, ""
}

// foldWord keeps only letters and digits, in lower case and without accents.
func foldWord(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKD.String(text))
}

// headerScore tells how much a row resembles a header.
type headerScore struct{ recognizedCount, filledCount int }

func (s headerScore) isBetterThan(other headerScore) bool {
	if s.recognizedCount != other.recognizedCount {
		return s.recognizedCount > other.recognizedCount
	}
	// With no recognized header, a title is told from the header by having fewer cells.
	return s.recognizedCount == 0 && s.filledCount > other.filledCount
}

// findHeader returns the index of the first record with the best score.
func findHeader(records []record) (bestIndex int, bestScore headerScore) {
	for index, record := range records[:min(len(records), headerSearchRowCount)] {
		var score headerScore
		for _, cell := range record.cells[:min(len(record.cells), maxColumnCount)] {
			if cell.text == "" {
				continue
			}
			score.filledCount++
			if found, _ := recognizeHeader(cell.text, nil); found.role != roleIgnored {
				score.recognizedCount++
			}
		}
		if score.isBetterThan(bestScore) {
			bestIndex, bestScore = index, score
		}
	}
	return bestIndex, bestScore
}
