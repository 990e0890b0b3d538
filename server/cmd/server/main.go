// Command server runs Tillory's API in production. docs/operations.md describes its configuration.
package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tillory/server/internal/api"
	"tillory/server/internal/app"
	"tillory/server/internal/auth"
	"tillory/server/internal/config"
	"tillory/server/internal/database"
	"tillory/server/internal/job"
	"tillory/server/internal/mail"
	"tillory/server/internal/sms"
)

var (
	// The burst lets a phone send days of queued sales without a pause.
	sessionRateLimit = api.RateLimit{PerSecond: 50, Burst: 10_000}
	// Many phones can share an address behind a carrier's NAT.
	addressRateLimit = api.RateLimit{PerSecond: 10, Burst: 300}
)

func main() {
	if err := run(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(os.Environ())
	logHandler := slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})
	slog.SetDefault(slog.New(api.RequestIDLogHandler{Handler: logHandler}))
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.PhotoDirectory, 0o750); err != nil {
		return err
	}

	queue, err := job.NewRedisQueue(settings.RedisURL, settings.QueueName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, queue.Close()) }()

	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	prometheus.MustRegister(collectors.NewDBStatsCollector(pool, "tillory"))
	return runServer(ctx, settings, db, queue)
}

func runServer(ctx context.Context, settings config.Config, db *gorm.DB, queue *job.RedisQueue) error {
	smsSender := sms.KannelSender{
		URL: settings.KannelURL, Username: settings.KannelUsername, Password: settings.KannelPassword, From: settings.SMSFrom,
	}
	mailSender := mail.SMTPSender{
		Host: settings.SMTPHost, Port: settings.SMTPPort,
		Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: settings.MailFrom,
	}
	worker := job.NewWorker(db, smsSender, mailSender, settings.OperatorAddress)
	server, err := app.New(app.Dependencies{
		DB:             db,
		DatabaseURL:    settings.DatabaseURL,
		Queue:          queue,
		HTTP:           api.Settings{TrustedProxies: settings.TrustedProxies, SessionRateLimit: sessionRateLimit, AddressRateLimit: addressRateLimit},
		Now:            time.Now,
		SMSSender:      smsSender,
		Auth:           auth.Settings{TokenSecret: []byte(settings.TokenSecret), HourlyCodesPerAddress: settings.HourlyCodesPerAddress},
		PhotoDirectory: settings.PhotoDirectory,
	})
	if err != nil {
		return err
	}

	apiListener, err := net.Listen("tcp", net.JoinHostPort(settings.ListenHost, settings.Port))
	if err != nil {
		return err
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return errors.Join(err, apiListener.Close())
	}
	slog.Info("server listening", "address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx, apiListener) })
	group.Go(func() error { return app.ServeHTTP(ctx, metricsListener, promhttp.Handler()) })
	group.Go(func() error { return queue.Consume(ctx, worker.RunJob) })
	return group.Wait()
}
