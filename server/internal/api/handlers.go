package api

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
	ShareHandler
	SharePageHandler
	ExportHandler
}
