package api

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
)

func TestRequestHasTheTimeoutOfItsRoute(t *testing.T) {
	for path, expectedTimeout := range map[string]time.Duration{"/sales": defaultTimeout, "/product-imports": transferTimeout} {
		synctest.Test(t, func(t *testing.T) {
			router := gin.New()
			router.POST(path, limitDuration, func(c *gin.Context) { <-c.Request.Context().Done() })
			startedAt := time.Now()

			router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodPost, path, nil))

			require.Equal(t, expectedTimeout, time.Since(startedAt), path)
		})
	}
}
