// Package app wires the services together. The production entry, the dev entry and
// the tests differ only in the Dependencies that they hand in.
package app

import (
	"net/http"
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/account"
	"tillory/server/internal/analytics"
	"tillory/server/internal/api"
	"tillory/server/internal/auth"
	"tillory/server/internal/event"
	"tillory/server/internal/export"
	"tillory/server/internal/job"
	"tillory/server/internal/order"
	"tillory/server/internal/product"
	"tillory/server/internal/productimport"
	"tillory/server/internal/receipt"
	"tillory/server/internal/sale"
	"tillory/server/internal/shift"
	"tillory/server/internal/sms"
	"tillory/server/internal/stock"
	"tillory/server/internal/stockcount"
	"tillory/server/internal/store"
	"tillory/server/internal/team"
)

// Dependencies is what the server needs from outside.
type Dependencies struct {
	DB *gorm.DB
	// DatabaseURL is the address of DB. The event listener connects to it outside the pool.
	DatabaseURL    string
	Queue          job.Queue
	HTTP           api.Settings
	Now            func() time.Time
	SMSSender      sms.Sender
	Auth           auth.Settings
	PhotoDirectory string
}

// App is a wired server.
type App struct {
	Services *api.Handler
	Router   http.Handler

	dependencies Dependencies
}

// New wires the services and routes.
func New(dependencies Dependencies) (*App, error) {
	db, now, events := dependencies.DB, dependencies.Now, event.NewBus()
	services := &api.Handler{
		DB:             db,
		Events:         events,
		Accounts:       account.NewService(db, now, events, dependencies.PhotoDirectory),
		Analytics:      analytics.NewService(db, now),
		Auth:           auth.NewService(db, now, events, dependencies.SMSSender, dependencies.Auth),
		Exports:        export.NewService(db, now),
		Orders:         order.NewService(db, now, events),
		ProductImports: productimport.NewService(db, now, events),
		Products:       product.NewService(db, now, events, dependencies.PhotoDirectory),
		Receipts:       receipt.NewService(db, now, events),
		Sales:          sale.NewService(db, now, events),
		Shifts:         shift.NewService(db, now, events),
		Stock:          stock.NewService(db, now, events),
		StockCounts:    stockcount.NewService(db, now, events),
		Stores:         store.NewService(db, now, events),
		Team:           team.NewService(db, now, events),
	}
	router, err := api.NewRouter(services, dependencies.HTTP)
	if err != nil {
		return nil, err
	}
	return &App{Services: services, Router: router, dependencies: dependencies}, nil
}
