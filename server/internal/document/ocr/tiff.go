package ocr

import (
	"encoding/binary"
	"image"
)

// Tags and sizes from the TIFF 6.0 specification.
const (
	tagImageWidth                = 256
	tagImageLength               = 257
	tagBitsPerSample             = 258
	tagPhotometricInterpretation = 262
	tagStripOffsets              = 273
	tagStripByteCounts           = 279

	fieldTypeLong          = 4
	photometricBlackIsZero = 1
	fieldCount             = 6
	directorySize          = 2 + 12*fieldCount + 4
)

// encodeTIFF returns pages as one uncompressed file. x/image/tiff writes only single pages.
func encodeTIFF(pages []*image.Gray) []byte {
	encoded := []byte{'I', 'I', 42, 0, 8, 0, 0, 0}
	appendLong := func(value int) { encoded = binary.LittleEndian.AppendUint32(encoded, uint32(value)) }
	appendField := func(tag uint16, value int) {
		encoded = binary.LittleEndian.AppendUint16(encoded, tag)
		encoded = binary.LittleEndian.AppendUint16(encoded, fieldTypeLong)
		appendLong(1)
		appendLong(value)
	}
	for index, page := range pages {
		pixelOffset := len(encoded) + directorySize
		// A directory starts at an even offset.
		padding := make([]byte, len(page.Pix)%2)
		nextDirectoryOffset := pixelOffset + len(page.Pix) + len(padding)
		if index == len(pages)-1 {
			nextDirectoryOffset = 0
		}
		encoded = binary.LittleEndian.AppendUint16(encoded, fieldCount)
		appendField(tagImageWidth, page.Rect.Dx())
		appendField(tagImageLength, page.Rect.Dy())
		appendField(tagBitsPerSample, 8)
		appendField(tagPhotometricInterpretation, photometricBlackIsZero)
		appendField(tagStripOffsets, pixelOffset)
		appendField(tagStripByteCounts, len(page.Pix))
		appendLong(nextDirectoryOffset)
		encoded = append(append(encoded, page.Pix...), padding...)
	}
	return encoded
}
