package system

import (
	"go/build"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// importOrder lists the packages of internal. Each imports only those after it.
var importOrder = strings.Fields(`
	app api
	account export analytics order sale shift receipt stockcount draft productimport stock product team store auth
	job event access schema config database money mail sms apperror`)

func TestPackagesImportOnlyLaterPackages(t *testing.T) {
	const directory = "../../internal"
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)

	for _, entry := range entries {
		require.Contains(t, importOrder, entry.Name())
		laterPackages := importOrder[slices.Index(importOrder, entry.Name())+1:]
		importer, err := build.ImportDir(filepath.Join(directory, entry.Name()), 0)
		require.NoError(t, err)
		for _, path := range importer.Imports {
			if name, isInternal := strings.CutPrefix(path, "tillory/server/internal/"); isInternal {
				assert.Contains(t, laterPackages, name, "imported by %s", entry.Name())
			}
		}
	}
}
