// Package test holds the fakes and fixtures with which tests drive the server through HTTP on real PostgreSQL.
package test

import (
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/app"
	"tillory/server/internal/auth"
	"tillory/server/internal/database"
)

// HourlyCodesPerAddress is the test server's limit on sign-in codes for one client address.
const HourlyCodesPerAddress = 20

// Server is a running server with a database of its own.
type Server struct {
	URL         string
	DatabaseURL string
	DB          *gorm.DB
	App         *app.App
	Clock       *Clock
	SMS         *SMSRecorder

	t          testing.TB
	phoneCount int
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{DatabaseURL: CreateDatabase(t), Clock: NewClock(), SMS: &SMSRecorder{}, t: t}
	db, err := database.Open(server.DatabaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	server.DB = db

	server.App, err = app.New(app.Dependencies{
		DB:             db,
		Now:            server.Clock.Now,
		SMSSender:      server.SMS,
		Auth:           auth.Settings{TokenSecret: []byte("test secret"), HourlyCodesPerAddress: HourlyCodesPerAddress},
		PhotoDirectory: t.TempDir(),
	})
	require.NoError(t, err)
	httpServer := httptest.NewServer(server.App.Router)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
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
