package productimport

import (
	"cmp"
	"slices"
	"strings"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

// mappedRank is the rank of a column that the user mapped. Recognized headers rank from 0.
const mappedRank = -2

type column struct {
	meaning
	index      int
	header     string
	storeGroup string
}

// layout is a table with the meaning of its columns.
type layout struct {
	header  record
	records []record
	columns []column
	// columnsByRole has the columns in use, in the order of precedence.
	columnsByRole map[role][]column
	storeGroups   []string
	storeGroup    string
	// isStoreGroupGuessed is set when the file has several groups and nothing selects one.
	isStoreGroupGuessed bool
	problems            []schema.ImportProblem
}

// buildLayout recognizes the columns of source and applies the user's options.
// storeName selects the store group of that name when options name none.
func buildLayout(source table, options schema.ProductImportOptions, storeName string) (*layout, error) {
	headerIndex, _ := findHeader(source.records)
	if len(source.records) <= headerIndex+1 {
		return nil, apperror.Invalid("empty_file", "file has no rows below a header")
	}
	result := &layout{header: source.records[headerIndex], records: source.records[headerIndex+1:], storeGroups: []string{}}
	if len(result.records) > maxRowCount {
		return nil, newRowCountError()
	}

	result.recognizeColumns()
	if err := result.applyMappings(options.Columns); err != nil {
		return nil, err
	}
	if err := result.selectStoreGroup(options.StoreGroup, storeName); err != nil {
		return nil, err
	}
	result.selectColumns()
	return result, nil
}

func (l *layout) recognizeColumns() {
	headers := l.header.cells[:min(len(l.header.cells), maxColumnCount)]
	for _, header := range headers {
		if _, group := recognizeHeader(header.text, nil); group != "" && !slices.Contains(l.storeGroups, group) {
			l.storeGroups = append(l.storeGroups, group)
		}
	}
	for index, header := range headers {
		found, group := recognizeHeader(header.text, l.storeGroups)
		l.columns = append(l.columns, column{meaning: found, index: index, header: header.text, storeGroup: group})
	}
}

func (l *layout) applyMappings(mappings []schema.ImportColumnMapping) error {
	for _, mapping := range mappings {
		if mapping.Index < 0 || mapping.Index >= len(l.columns) || !mapping.Field.Valid() {
			return apperror.Invalid("invalid_options", "column %d cannot be mapped to %q", mapping.Index, mapping.Field)
		}
		// A mapping that confirms the preview keeps the role: "Archived" stays inverted.
		mapped := &l.columns[mapping.Index]
		if mapped.role.toField() != mapping.Field {
			mapped.role, mapped.storeGroup = role(mapping.Field), ""
		}
		mapped.rank = mappedRank
	}
	return nil
}

func (l *layout) selectStoreGroup(requestedGroup, storeName string) error {
	if index := slices.IndexFunc(l.columns, func(c column) bool { return c.role == roleStore }); index >= 0 {
		isListed := map[string]bool{"": true, l.columns[index].header: true}
		for _, group := range l.storeGroups {
			isListed[group] = true
		}
		for _, record := range l.records {
			if group := record.getCell(index).text; !isListed[group] {
				isListed[group], l.storeGroups = true, append(l.storeGroups, group)
			}
		}
	}

	sameNameIndex := slices.IndexFunc(l.storeGroups, func(group string) bool { return strings.EqualFold(group, storeName) })
	switch {
	case requestedGroup != "" && !slices.Contains(l.storeGroups, requestedGroup):
		return apperror.Invalid("unknown_store_group", "file has no store group %q", requestedGroup).WithDetail("storeGroups", l.storeGroups)
	case requestedGroup != "":
		l.storeGroup = requestedGroup
	case sameNameIndex >= 0:
		l.storeGroup = l.storeGroups[sameNameIndex]
	case len(l.storeGroups) > 0:
		l.storeGroup, l.isStoreGroupGuessed = l.storeGroups[0], len(l.storeGroups) > 1
	}
	return nil
}

// selectColumns ignores the columns of other stores, and those that lose to another column of their role.
func (l *layout) selectColumns() {
	l.columnsByRole = map[role][]column{}
	candidates := slices.Clone(l.columns)
	slices.SortStableFunc(candidates, func(a, b column) int { return cmp.Compare(a.getPrecedence(), b.getPrecedence()) })

	for _, candidate := range candidates {
		if candidate.role == roleIgnored || candidate.storeGroup != "" && candidate.storeGroup != l.storeGroup {
			l.columns[candidate.index].role = roleIgnored
			continue
		}
		selected := l.columnsByRole[candidate.role]
		if len(selected) == 0 || candidate.canFollow(selected[len(selected)-1]) {
			l.columnsByRole[candidate.role] = append(selected, candidate)
			continue
		}
		l.columns[candidate.index].role = roleIgnored
		if candidate.rank == selected[0].rank {
			l.problems = append(l.problems, schema.ImportProblem{Row: l.header.number, Code: "duplicate_column", Column: candidate.header})
		}
	}
}

// getPrecedence orders mapped columns before recognized ones, and a store's own column before a general one.
func (c column) getPrecedence() int {
	switch {
	case c.storeGroup == "":
		return c.rank
	case c.rank == mappedRank:
		return mappedRank - 1
	default:
		return mappedRank + 1
	}
}

// canFollow reports whether c is used in addition to previous, a column of the same role.
func (c column) canFollow(previous column) bool {
	// Square leaves a store's price blank where the general price applies.
	isGeneralPrice := c.role == roleSalePrice && previous.storeGroup != "" && c.storeGroup == ""
	return c.role == roleBarcode || c.role == roleOption || isGeneralPrice
}

func (l *layout) hasRole(r role) bool {
	return len(l.columnsByRole[r]) > 0
}

// describeColumns returns the columns for the preview, without those that have neither header nor value.
func (l *layout) describeColumns() []schema.ImportColumn {
	descriptions := []schema.ImportColumn{}
	for _, column := range l.columns {
		description := schema.ImportColumn{Index: column.index, Header: truncateValue(column.header), Field: column.role.toField()}
		if index := slices.IndexFunc(l.records, func(r record) bool { return r.getCell(column.index).text != "" }); index >= 0 {
			description.SampleValue = truncateValue(l.records[index].cells[column.index].text)
		}
		if description.Header != "" || description.SampleValue != "" {
			descriptions = append(descriptions, description)
		}
	}
	return descriptions
}
