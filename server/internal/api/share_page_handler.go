package api

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"terang/server/internal/document"
	"terang/server/internal/report"
	"terang/server/internal/share"
	"terang/server/internal/share/page"
)

const htmlContentType = "text/html; charset=utf-8"

// SharePageHandler serves shared reports to people without an account.
type SharePageHandler struct{ Shares *share.Service }

func (h SharePageHandler) registerSharePageRoutes(router gin.IRouter) {
	routes := router.Group(share.PathPrefix+":token", setSharePageHeaders)
	routes.GET("", h.GetSharePage)
	routes.GET("/reports/:id/pages/:pageNumber", h.GetSharedPageImage)
	routes.GET("/files/:key", h.GetSharedFile)
	router.GET("/assets/:name", allowPublicCaching, gin.WrapH(http.FileServerFS(page.Assets)))
}

// GetSharePage handles GET /s/{token}.
func (h SharePageHandler) GetSharePage(c *gin.Context) {
	opened, history, err := h.Shares.OpenShare(c.Request.Context(), c.Param("token"))
	if err != nil {
		writeError(c, err)
		return
	}
	html, err := page.RenderReports(opened, history)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, htmlContentType, html)
}

// GetSharedPageImage handles GET /s/{token}/reports/{id}/pages/{pageNumber}.
func (h SharePageHandler) GetSharedPageImage(c *gin.Context) {
	reportID, idErr := uuid.Parse(c.Param("id"))
	pageNumber, numberErr := strconv.Atoi(c.Param("pageNumber"))
	if idErr != nil || numberErr != nil {
		writeError(c, errNotFound)
		return
	}
	image, err := h.Shares.ReadPageImage(c.Request.Context(), c.Param("token"), reportID, pageNumber, report.PageSize(c.Query("size")))
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, document.ContentTypeJPEG, image)
}

// GetSharedFile handles GET /s/{token}/files/{key}.
func (h SharePageHandler) GetSharedFile(c *gin.Context) {
	file, err := h.Shares.ReadFile(c.Request.Context(), c.Param("token"), c.Param("key"))
	if err != nil {
		writeError(c, err)
		return
	}
	c.Header("Content-Disposition", formatAttachment(file.Name))
	c.Data(http.StatusOK, file.ContentType, file.Data)
}

func isSharePage(c *gin.Context) bool {
	return strings.HasPrefix(c.Request.URL.Path, share.PathPrefix)
}

// writeErrorPage answers a browser. Every cause of a 404 gives the same page.
func writeErrorPage(c *gin.Context, status int) {
	setSharePageHeaders(c)
	message := page.TemporaryFailure
	if status == http.StatusNotFound {
		message = page.LinkUnavailable
	}
	html, err := page.RenderMessage(message)
	if err != nil {
		_ = c.AbortWithError(status, err)
		return
	}
	c.Abort()
	c.Data(status, htmlContentType, html)
}

func setSharePageHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", page.ContentSecurityPolicy)
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
	c.Header("X-Robots-Tag", "noindex, nofollow, noarchive")
}

func allowPublicCaching(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=604800")
}
