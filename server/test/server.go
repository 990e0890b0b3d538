// Package test holds the fakes and fixtures with which tests drive the server through HTTP on real PostgreSQL.
package test

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/app"
	"tillory/server/internal/auth"
	"tillory/server/internal/database"
	"tillory/server/internal/job"
)

// HourlyCodesPerAddress is the test server's limit on sign-in codes for one client address.
const HourlyCodesPerAddress = 20

// OperatorAddress receives the test server's mail.
const OperatorAddress = "operator@example.com"

// Server is a running server with a database of its own.
type Server struct {
	URL         string
	DatabaseURL string
	DB          *gorm.DB
	App         *app.App
	Clock       *Clock
	SMS         *SMSRecorder
	Mail        *MailRecorder
	Worker      *job.Worker

	t          testing.TB
	queue      job.Queue
	phoneCount int
}

// Option changes the dependencies of a test server.
type Option func(*app.Dependencies)

// NewServer starts a server that stops when the test ends. Its jobs run only when RunJobs is called.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	// The access log would hide the output of a failed test.
	slog.SetLogLoggerLevel(slog.LevelWarn)
	server := &Server{DatabaseURL: CreateDatabase(t), Clock: NewClock(), SMS: &SMSRecorder{}, Mail: &MailRecorder{}, t: t}
	server.start(options)
	return server
}

// StartSecondInstance starts another server with the same database, clock and recorders.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	instance := &Server{DatabaseURL: s.DatabaseURL, Clock: s.Clock, SMS: s.SMS, Mail: s.Mail, t: s.t}
	instance.start(nil)
	return instance
}

func (s *Server) start(options []Option) {
	t := s.t
	db, err := database.Open(s.DatabaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	s.DB = db
	s.Worker = job.NewWorker(db, s.SMS, s.Mail, OperatorAddress)

	dependencies := app.Dependencies{
		DB:             db,
		DatabaseURL:    s.DatabaseURL,
		Queue:          job.QueueFunc(s.Worker.RunJob),
		Now:            s.Clock.Now,
		SMSSender:      s.SMS,
		Auth:           auth.Settings{TokenSecret: []byte("test secret"), HourlyCodesPerAddress: HourlyCodesPerAddress},
		PhotoDirectory: t.TempDir(),
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	s.queue = dependencies.Queue
	s.App, err = app.New(dependencies)
	require.NoError(t, err)
	stopEvents, err := s.App.Services.Events.Start(t.Context(), db, s.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(stopEvents)
	httpServer := httptest.NewServer(s.App.Router)
	t.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
}

// RunJobs runs the scheduled jobs.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, job.Dispatch(s.t.Context(), s.DB, s.queue))
}

// Exec runs a statement as the operator would in the database console.
func (s *Server) Exec(statement string, args ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, args...).Error)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// BeginTransaction runs statement in a transaction, which holds its locks until the test commits it or ends.
func (s *Server) BeginTransaction(statement string, args ...any) *gorm.DB {
	s.t.Helper()
	tx := s.DB.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	require.NoError(s.t, tx.Exec(statement, args...).Error)
	return tx
}

// SendBlockedRequest calls send, commits tx once the request waits for one of its locks, and returns the response.
func (s *Server) SendBlockedRequest(tx *gorm.DB, send func() Response) Response {
	s.t.Helper()
	responses := make(chan Response, 1)
	go func() { responses <- send() }()
	s.WaitUntilBlocked()
	require.NoError(s.t, tx.Commit().Error)
	return <-responses
}

// WaitUntilBlocked returns once a statement waits for a lock.
func (s *Server) WaitUntilBlocked() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		return s.CountRows("(SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock') AS blocked") > 0
	}, Timeout, pollInterval, "the request waits for no lock")
}

// AttachServer returns a Server for a process that already listens at url. Only its clients and sockets work.
func AttachServer(t testing.TB, url string) *Server {
	return &Server{URL: url, t: t}
}
