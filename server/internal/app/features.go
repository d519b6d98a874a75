package app

import (
	"terang/server/internal/account"
	"terang/server/internal/api"
	"terang/server/internal/assistant"
	"terang/server/internal/auth"
	"terang/server/internal/deletion"
	"terang/server/internal/export"
	"terang/server/internal/family"
	"terang/server/internal/report"
	"terang/server/internal/share"
	"terang/server/internal/spark"
	"terang/server/internal/wearable"
)

// Services are the embedded reference data and the use cases of each feature.
type Services struct {
	ReferenceData

	Accounts     *account.Service
	Auth         *auth.Service
	Deletion     *deletion.Service
	Reports      *report.Service
	ReportEvents *report.EventBroker
	Family       *family.Service
	Wearables    *wearable.Service
	Sparks       *spark.Service
	Assistant    *assistant.Service
	Shares       *share.Service
	Export       *export.Service
}

func (a *App) createServices() (err error) {
	if a.ReferenceData, err = loadReferenceData(); err != nil {
		return err
	}
	a.createAccountServices()
	a.createReportServices()
	a.createInsightServices()
	a.createAssistantService()
	a.createSharingServices()

	a.Auth.RegisterJobs()
	a.Deletion.RegisterJobs(a.Logger)
	return a.Reports.RegisterJobs()
}

func (a *App) createAccountServices() {
	a.Accounts = account.NewService(a.DB, a.Keyring, a.Clock)
	a.Auth = auth.NewService(auth.Dependencies{
		DB:         a.DB,
		Jobs:       a.Jobs,
		Keyring:    a.Keyring,
		Clock:      a.Clock,
		Accounts:   a.Accounts,
		Mailer:     a.Mailer,
		SessionKey: a.Config.SessionKey,
		Providers:  a.IdentityProviders,
	})
	a.Deletion = deletion.NewService(a.DB, a.Jobs, a.Store, a.Clock, auth.RevokeUserAccess, share.DeleteUserShares)
}

func (a *App) createReportServices() {
	a.Reports = report.NewService(report.Dependencies{
		DB:        a.DB,
		Keyring:   a.Keyring,
		Catalogue: a.Catalogue,
		Store:     a.Store,
		Jobs:      a.Jobs,
		Reader:    a.DocumentReader,
		Clock:     a.Clock,
		Logger:    a.Logger,
	})
	a.ReportEvents = report.NewEventBroker(a.Config.DatabaseURL, a.Logger)
}

func (a *App) createInsightServices() {
	a.Family = family.NewService(a.DB, a.Keyring, a.Clock)
	a.Wearables = wearable.NewService(a.DB, a.Keyring, a.Clock)
	a.Sparks = &spark.Service{
		DB:         a.DB,
		Keyring:    a.Keyring,
		Clock:      a.Clock,
		Catalogue:  a.Catalogue,
		Conditions: a.Conditions,
		Reports:    a.Reports,
		Family:     a.Family,
		Wearables:  a.Wearables,
	}
}

func (a *App) createAssistantService() {
	a.Assistant = assistant.NewService(assistant.Dependencies{
		DB:        a.DB,
		Keyring:   a.Keyring,
		Clock:     a.Clock,
		Logger:    a.Logger,
		Responder: a.Responder,
		Reports:   a.Reports,
		Family:    a.Family,
		Wearables: a.Wearables,
	})
}

func (a *App) createSharingServices() {
	a.Shares = share.NewService(share.Dependencies{
		DB:        a.DB,
		Keyring:   a.Keyring,
		Clock:     a.Clock,
		Accounts:  a.Accounts,
		Reports:   a.Reports,
		PublicURL: a.Config.PublicURL,
	})
	a.Export = &export.Service{
		Clock:     a.Clock,
		Reports:   a.Reports,
		Family:    a.Family,
		Wearables: a.Wearables,
		Sparks:    a.Sparks,
		Assistant: a.Assistant,
		Shares:    a.Shares,
	}
}

func (a *App) createHandlers() api.Handlers {
	return api.Handlers{
		ServiceHandler: api.ServiceHandler{
			DB:                    a.DB,
			Store:                 a.Store,
			DataProtectionContact: a.Config.DataProtectionContact,
			IdentityProviders:     a.Auth.ListProviders(),
		},
		AuthHandler:       api.AuthHandler{Auth: a.Auth},
		AccountHandler:    api.AccountHandler{Accounts: a.Accounts, Deletion: a.Deletion},
		BiomarkerHandler:  api.BiomarkerHandler{Catalogue: a.Catalogue},
		ReportHandler:     api.ReportHandler{Reports: a.Reports, Glossary: a.Glossary},
		ReportFileHandler: api.ReportFileHandler{Reports: a.Reports},
		ResultRowHandler:  api.ResultRowHandler{Reports: a.Reports},
		EventHandler:      api.EventHandler{Auth: a.Auth, Broker: a.ReportEvents},
		TrendHandler:      api.TrendHandler{Reports: a.Reports},
		SparkHandler:      api.SparkHandler{Sparks: a.Sparks},
		FamilyHandler:     api.FamilyHandler{Family: a.Family, Conditions: a.Conditions},
		ConnectionHandler: api.ConnectionHandler{Wearables: a.Wearables},
		ChatHandler:       api.ChatHandler{Assistant: a.Assistant},
		MetricHandler:     api.MetricHandler{Wearables: a.Wearables, Reports: a.Reports, Catalogue: a.Catalogue},
		ShareHandler:      api.ShareHandler{Shares: a.Shares},
		SharePageHandler:  api.SharePageHandler{Shares: a.Shares},
		ExportHandler:     api.ExportHandler{Export: a.Export},
	}
}
