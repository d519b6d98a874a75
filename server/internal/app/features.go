package app

import (
	"terang/server/internal/account"
	"terang/server/internal/api"
	"terang/server/internal/auth"
	"terang/server/internal/biomarker"
	"terang/server/internal/deletion"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
)

// Services are the use cases of each feature.
type Services struct {
	Catalogue    *biomarker.Catalogue
	Accounts     *account.Service
	Auth         *auth.Service
	Glossary     *explanation.Glossary
	Reports      *report.Service
	ReportEvents *report.EventBroker
	Deletion     *deletion.Service
}

func (a *App) createServices() (err error) {
	if a.Catalogue, err = biomarker.LoadCatalogue(); err != nil {
		return err
	}
	if a.Glossary, err = explanation.LoadGlossary(a.Catalogue); err != nil {
		return err
	}
	a.Accounts = account.NewService(a.DB, a.Keyring, a.Clock)
	a.Auth = auth.NewService(auth.Options{
		DB:         a.DB,
		Keyring:    a.Keyring,
		Clock:      a.Clock,
		Accounts:   a.Accounts,
		Mailer:     a.Mailer,
		SessionKey: a.Config.SessionKey,
		Providers:  a.IdentityProviders,
	})
	a.Auth.RegisterJobs(a.Jobs)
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
	if err := a.Reports.RegisterJobs(); err != nil {
		return err
	}
	a.ReportEvents = report.NewEventBroker(a.Config.DatabaseURL, a.Logger)
	a.Deletion = deletion.NewService(a.DB, a.Jobs, a.Store, a.Clock, auth.RevokeUserAccess)
	return nil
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
	}
}
