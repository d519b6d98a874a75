package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
)

func TestReadTextPagesAgreesWithReadPages(t *testing.T) {
	files := [][]byte{buildReport(nil, 2), buildReport(nil, 1)}
	expectedPages, err := sharedReader.ReadPages(t.Context(), files...)
	require.NoError(t, err)

	pages, err := sharedReader.ReadTextPages(t.Context(), files...)

	require.NoError(t, err)
	assert.Equal(t, expectedPages, pages)
}

func TestReadTextPagesRefusesPagesThatNeedRecognition(t *testing.T) {
	const pageImage = "q 600 0 0 800 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID F0> EI Q "
	paragraph := "10 Tf 50 700 Td 12 TL " + strings.Repeat("(ABC CAB BCA ABC CAB BCA) ' ", 10) + "ET"
	for name, testCase := range map[string]struct {
		content       string
		expectedError error
	}{
		"blank page":               {"", nil},
		"text over a letterhead":   {pageImage + "BT /F1 " + paragraph, nil},
		"scan":                     {pageImage, document.ErrRecognitionNeeded},
		"scan with an app's stamp": {pageImage + "BT /F1 8 Tf 400 20 Td (Scanned with a phone) Tj ET", document.ErrRecognitionNeeded},
		"scan with an OCR layer":   {pageImage + "BT 3 Tr /F1 " + paragraph, document.ErrRecognitionNeeded},
		"font without Unicode":     {"BT /F2 " + paragraph, document.ErrRecognitionNeeded},
		"text as outlines":         {strings.Repeat("50 700 m 55 710 l 60 700 l f ", 30), document.ErrRecognitionNeeded},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := sharedReader.ReadTextPages(t.Context(), buildRawPDF(mediaBox, testCase.content))

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}
