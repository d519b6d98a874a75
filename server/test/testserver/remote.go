package testserver

import "net/http"

// NewRemoteClient returns a client of the server that another process runs at serverURL. token may be empty.
func NewRemoteClient(serverURL, token string) *Client {
	server := &Server{URL: serverURL, httpClient: &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}}
	return server.NewClient(token)
}
