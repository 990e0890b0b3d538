// Package database opens and migrates PostgreSQL, and holds the query helpers that business packages share.
package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tillory/server/migrations"
)

// A connection caches a foreign-key check as a sequential scan if the table was tiny
// when it was planned. Recycling connections replaces such plans.
const connectionLifetime = time.Minute

// Open connects to databaseURL with a pool of poolSize connections.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse the database URL: %w", err)
	}
	// JIT compilation takes longer than it saves on every statement that is costly enough to trigger it.
	config.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerTextFormats))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(connectionLifetime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Operations that write more than one statement open their own transaction.
		SkipDefaultTransaction: true,
		// Failed statements are returned as errors; their parameter values must not reach the log.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// registerTextFormats makes pgx send UUIDs and arrays as the text that their driver.Valuer returns.
// It would otherwise fail to encode that text as binary, parse it, and encode it again.
func registerTextFormats(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	for _, oid := range []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID, pgtype.TextArrayOID} {
		builtIn, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtIn.Codec}})
	}
	return nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies pending migrations under an advisory lock, so several instances may start at once.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	slog.DebugContext(ctx, "migrations applied", "migration_count", len(results))
	return nil
}
