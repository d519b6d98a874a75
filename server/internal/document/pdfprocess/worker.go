package pdfprocess

import (
	"image"
	"io"
	"net/rpc"
	"os"
	"os/signal"
	"syscall"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/pdf"
)

const (
	workerArgument = "--pdf-worker"
	serviceName    = "Worker"
)

// Any executable that imports this package, a test binary included, can thus serve as its own worker.
func init() {
	if len(os.Args) == 2 && os.Args[1] == workerArgument {
		serveParent()
		os.Exit(0)
	}
}

func serveParent() {
	// A signal to the whole process group must leave the parent able to drain its work.
	signal.Ignore(os.Interrupt, syscall.SIGTERM)
	if err := rpc.RegisterName(serviceName, new(worker)); err != nil {
		panic(err)
	}
	// Standard input ends with the parent. ServeConn would first wait for a call that may never return.
	requests, requestWriter := io.Pipe()
	go rpc.ServeConn(connection{requests, os.Stdout})
	_, _ = io.Copy(requestWriter, os.Stdin)
}

// OpenRequest holds the arguments of pdf.Engine.OpenDocument. net/rpc accepts only exported types.
type OpenRequest struct {
	Data     []byte
	Password string
}

// RenderRequest holds the arguments of pdf.Document.RenderPage.
type RenderRequest struct {
	PageIndex int
	Size      image.Point
}

// worker exposes package pdf in the form that net/rpc requires. The parent makes one call at a time.
type worker struct {
	engine   *pdf.Engine
	document *pdf.Document
}

func (w *worker) LoadEngine(cacheDirectory string, _ *struct{}) (err error) {
	w.engine, err = pdf.LoadEngine(cacheDirectory)
	return err
}

func (w *worker) OpenDocument(request OpenRequest, pageCount *int) (err error) {
	if w.document, err = w.engine.OpenDocument(request.Data, request.Password); err == nil {
		*pageCount = w.document.PageCount
	}
	return err
}

// CloseDocument does nothing after a failed OpenDocument.
func (w *worker) CloseDocument(struct{}, *struct{}) (err error) {
	if w.document != nil {
		err, w.document = w.document.Close(), nil
	}
	return err
}

func (w *worker) ReadPageSize(pageIndex int, size *geometry.Size) (err error) {
	*size, err = w.document.ReadPageSize(pageIndex)
	return err
}

func (w *worker) ReadText(pageIndex int, text *pdf.PageText) (err error) {
	*text, err = w.document.ReadText(pageIndex)
	return err
}

func (w *worker) CopyPages(pageIndexes []int, data *[]byte) (err error) {
	*data, err = w.document.CopyPages(pageIndexes)
	return err
}

func (w *worker) RenderPage(request RenderRequest, page **image.RGBA) (err error) {
	*page, err = w.document.RenderPage(request.PageIndex, request.Size)
	return err
}
