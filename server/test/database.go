package test

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/migrations"
)

const (
	// Without a host and user, pgx uses the local socket and the current user.
	defaultDatabaseURL = "postgres:///postgres"
	poolSize           = 4
	templateLockKey    = 7301
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	ctx := context.Background()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	admin, err := pgx.Connect(ctx, serverURL.String())
	if err != nil {
		t.Fatalf("PostgreSQL is unreachable; start it or set TEST_DATABASE_URL: %v", err)
	}

	template, err := ensureTemplate(ctx, admin, *serverURL)
	require.NoError(t, err)
	name := "tillory_test_" + strings.ToLower(rand.Text())
	_, err = admin.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE "+template)
	require.NoError(t, err)
	t.Cleanup(func() {
		_, err := admin.Exec(ctx, "DROP DATABASE "+name)
		require.NoError(t, errors.Join(err, admin.Close(ctx)))
	})
	return replaceDatabaseName(*serverURL, name)
}

// ensureTemplate migrates one template for each user and set of migrations; copying it is faster than migrating.
func ensureTemplate(ctx context.Context, admin *pgx.Conn, serverURL url.URL) (name string, err error) {
	hash, err := hashMigrations(admin.Config().User)
	if err != nil {
		return "", err
	}
	name = "tillory_template_" + hash

	// Test packages run as parallel processes.
	if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockKey); err != nil {
		return "", err
	}
	defer func() {
		_, unlockError := admin.Exec(ctx, "SELECT pg_advisory_unlock($1)", templateLockKey)
		err = errors.Join(err, unlockError)
	}()

	var exists bool
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	// It gets its name only once migrated, so an interrupted run leaves no partial template.
	partialName := name + "_partial"
	for _, statement := range []string{"DROP DATABASE IF EXISTS ", "CREATE DATABASE "} {
		if _, err := admin.Exec(ctx, statement+partialName); err != nil {
			return "", err
		}
	}
	db, err := database.Open(replaceDatabaseName(serverURL, partialName), poolSize)
	if err != nil {
		return "", err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return "", err
	}
	_, err = admin.Exec(ctx, "ALTER DATABASE "+partialName+" RENAME TO "+name)
	return name, err
}

func hashMigrations(salt string) (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	content := []byte(salt)
	for _, name := range names {
		migration, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		content = append(content, migration...)
	}
	return fmt.Sprintf("%.8x", sha256.Sum256(content)), nil
}

func replaceDatabaseName(serverURL url.URL, name string) string {
	serverURL.Path = "/" + name
	return serverURL.String()
}
