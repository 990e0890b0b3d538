// Command dev runs the server for development and end-to-end tests: it creates, migrates
// and seeds its database, runs jobs in process, and prints each SMS and mail instead of sending it.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"

	"tillory/server/dev/seed"
	"tillory/server/internal/app"
	"tillory/server/internal/auth"
	"tillory/server/internal/database"
	"tillory/server/internal/job"
)

const poolSize = 16

type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL" envDefault:"postgres:///tillory_dev"`
	Port           string     `env:"PORT" envDefault:"8080"`
	PhotoDirectory string     `env:"PHOTO_DIRECTORY" envDefault:"tmp/photos"`
	ShouldSeed     bool       `env:"SEED" envDefault:"true"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(config.LogLevel)

	if err := ensureDatabase(ctx, config.DatabaseURL); err != nil {
		return err
	}
	db, err := database.Open(config.DatabaseURL, poolSize)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	worker := job.NewWorker(db, consoleSMSSender{}, consoleMailSender{}, "operator@example.com")
	server, err := app.New(app.Dependencies{
		DB:             db,
		DatabaseURL:    config.DatabaseURL,
		Queue:          job.QueueFunc(worker.RunJob),
		Now:            time.Now,
		SMSSender:      consoleSMSSender{},
		Auth:           auth.Settings{TokenSecret: []byte("dev secret"), HourlyCodesPerAddress: 10_000},
		PhotoDirectory: config.PhotoDirectory,
	})
	if err != nil {
		return err
	}
	// The browser preview has another origin. Phones send no cross-origin requests.
	server.Router = cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"X-Request-Id"},
	}).Handler(server.Router)
	if config.ShouldSeed {
		if err := seed.Run(ctx, server); err != nil {
			return err
		}
	}

	listener, err := net.Listen("tcp", ":"+config.Port)
	if err != nil {
		return err
	}
	fmt.Printf("Server listening on port %d\n", listener.Addr().(*net.TCPAddr).Port)
	return server.Run(ctx, listener)
}
