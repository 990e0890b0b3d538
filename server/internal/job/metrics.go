package job

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	failureCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "tillory_job_failures_total",
		Help: "Failed attempts of background work.",
	}, []string{"job"})
	ledgerMismatchCount = promauto.NewCounter(prometheus.CounterOpts{
		Name: "tillory_ledger_mismatches_total",
		Help: "Stock levels that the nightly check found to differ from the sum of their movements.",
	})
)
