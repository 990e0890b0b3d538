// Command dev runs the server for development and end-to-end tests: it creates and
// migrates its database, and prints each SMS instead of sending it.
package main

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"

	"tillory/server/internal/app"
	"tillory/server/internal/auth"
	"tillory/server/internal/database"
	"tillory/server/internal/sms"
)

const poolSize = 16

type settings struct {
	DatabaseURL    string `env:"DATABASE_URL" envDefault:"postgres:///tillory_dev"`
	Port           string `env:"PORT" envDefault:"8080"`
	PhotoDirectory string `env:"PHOTO_DIRECTORY" envDefault:"tmp/photos"`
}

type consoleSMSSender struct{}

func (consoleSMSSender) Send(_ context.Context, message sms.Message) error {
	_, err := fmt.Printf("SMS to %s: %s\n", message.Phone, message.Text)
	return err
}

func main() {
	if err := run(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, config.DatabaseURL); err != nil {
		return err
	}
	db, err := database.Open(config.DatabaseURL, poolSize)
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	server, err := app.New(app.Dependencies{
		DB:             db,
		Now:            time.Now,
		SMSSender:      consoleSMSSender{},
		Auth:           auth.Settings{TokenSecret: []byte("dev secret"), HourlyCodesPerAddress: 10_000},
		PhotoDirectory: config.PhotoDirectory,
	})
	if err != nil {
		return err
	}
	fmt.Printf("Server listening on port %s\n", config.Port)
	// The browser preview has another origin. Phones send no cross-origin requests.
	return http.ListenAndServe(":"+config.Port, cors.AllowAll().Handler(server.Router))
}
