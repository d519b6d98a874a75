package document

import (
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"terang/server/internal/document/pdf"
	"terang/server/internal/document/pdfprocess"
)

// pageSource is a page with the words of its text layer, and where to find its image.
type pageSource struct {
	page             Page
	data             []byte
	pageIndex        int
	needsRecognition bool
}

// ReadPages returns the words on every page of files, which must be unlocked.
func (r *Reader) ReadPages(ctx context.Context, files ...[]byte) ([]Page, error) {
	var sources []pageSource
	for fileIndex, data := range files {
		fileSources, err := r.listPageSources(ctx, data)
		if err != nil {
			return nil, fmt.Errorf("read file at index %d: %w", fileIndex, err)
		}
		sources = append(sources, fileSources...)
	}
	pages := make([]Page, len(sources))
	group, ctx := errgroup.WithContext(ctx)
	for index, source := range sources {
		group.Go(func() (err error) {
			if pages[index], err = r.completePage(ctx, source); err != nil {
				return fmt.Errorf("recognize page %d: %w", index+1, err)
			}
			pages[index].Number = index + 1
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return pages, nil
}

func (r *Reader) listPageSources(ctx context.Context, data []byte) ([]pageSource, error) {
	contentType, err := detectContentType(data)
	if err != nil {
		return nil, err
	}
	if contentType != ContentTypePDF {
		return []pageSource{{data: data, needsRecognition: true}}, nil
	}
	var sources []pageSource
	err = r.withPDF(ctx, data, "", func(file *pdfprocess.Document) error {
		for pageIndex := range file.PageCount {
			text, err := readPageText(file, pageIndex)
			if err != nil {
				return err
			}
			sources = append(sources, pageSource{
				page: convertTextPage(text), data: data, pageIndex: pageIndex, needsRecognition: text.NeedsRecognition,
			})
		}
		return nil
	})
	return sources, err
}

func convertTextPage(text pdf.PageText) Page {
	words := make([]Word, len(text.Words))
	for index, word := range text.Words {
		words[index] = Word{
			Text:        word.Text,
			LayoutBox:   word.Box,
			ImageBox:    word.Box.Normalize(text.Size),
			IsUncertain: word.HasUnmappedCharacter,
		}
	}
	imageSize := scaleToLongEdge(text.Size, DefaultLongEdgePixels)
	return Page{
		Words:           words,
		LayoutWidth:     text.Size.Width,
		LayoutHeight:    text.Size.Height,
		ImageWidth:      imageSize.X,
		ImageHeight:     imageSize.Y,
		RotationDegrees: text.RotationDegrees,
	}
}
