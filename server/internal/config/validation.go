package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"slices"
)

// minDatabaseConnections is the migration lock's connection plus the one that River migrates on.
const minDatabaseConnections = 2

// IsLoopbackHost reports whether traffic to host stays on this machine, where it needs no TLS.
func IsLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (c *Config) validate() error {
	errs := []error{c.validatePublicURL(), c.validateListener()}
	if !slices.Contains([]Role{RoleAll, RoleAPI, RoleWorker}, c.Role) {
		errs = append(errs, fmt.Errorf("ROLE %q must be all, api or worker", c.Role))
	}
	if c.DatabaseMaxConnections < minDatabaseConnections {
		errs = append(errs, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d", minDatabaseConnections))
	}
	return errors.Join(errs...)
}

func (c *Config) validatePublicURL() error {
	publicURL, err := url.Parse(c.PublicURL)
	if err != nil || publicURL.Host == "" {
		return fmt.Errorf("PUBLIC_URL %q must be an absolute URL", c.PublicURL)
	}
	isLoopbackHTTP := publicURL.Scheme == "http" && IsLoopbackHost(publicURL.Hostname())
	if publicURL.Scheme != "https" && !isLoopbackHTTP {
		return fmt.Errorf("PUBLIC_URL %q must use https unless its host is loopback", c.PublicURL)
	}
	return nil
}

func (c *Config) validateListener() error {
	host, _, err := net.SplitHostPort(c.HTTPAddress)
	switch {
	case err != nil:
		return fmt.Errorf("HTTP_ADDR %q must be host:port", c.HTTPAddress)
	case (c.TLSCertificateFile == "") != (c.TLSKeyFile == ""):
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case !IsLoopbackHost(host) && c.TLSCertificateFile == "" && len(c.TrustedProxies) == 0:
		return fmt.Errorf("HTTP_ADDR %q is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, "+
			"or name the proxy that terminates TLS in TRUSTED_PROXIES", c.HTTPAddress)
	default:
		return nil
	}
}
