package api

import "terang/server/internal/api/openapi"

// Handlers implements openapi.StrictServerInterface by embedding the handler of each feature.
type Handlers struct {
	ServiceHandler
	AuthHandler
	AccountHandler
	BiomarkerHandler
	ReportHandler
	ReportFileHandler
	ResultRowHandler
	EventHandler
	TrendHandler
	SparkHandler
	FamilyHandler
	ConnectionHandler
	MetricHandler
	ChatHandler

	unimplementedHandlers
}

// unimplementedHandlers is one level deeper than the feature handlers, so their methods take precedence.
type unimplementedHandlers struct{ openapi.StrictServerInterface }
