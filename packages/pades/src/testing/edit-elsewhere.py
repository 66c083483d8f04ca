"""Appends to the PDF on standard input as another program would. Usage: fill|sign FIELD"""
import sys
from datetime import datetime, timedelta
from io import BytesIO

from asn1crypto import keys, x509 as asn1_x509
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pyhanko.pdf_utils.generic import TextStringObject
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.sign import signers
from pyhanko_certvalidator.registry import SimpleCertificateStore


def stranger():
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string('CN=Stranger')
    start = datetime.now() - timedelta(days=2)
    builder = x509.CertificateBuilder(name, name, key.public_key(), 1, start, start + timedelta(days=4))
    certificate = builder.sign(key, hashes.SHA256()).public_bytes(Encoding.DER)
    private = key.private_bytes(Encoding.DER, PrivateFormat.PKCS8, NoEncryption())
    return signers.SimpleSigner(
        asn1_x509.Certificate.load(certificate), keys.PrivateKeyInfo.load(private), SimpleCertificateStore()
    )


action, name = sys.argv[1:]
pdf = BytesIO(sys.stdin.buffer.read())
writer = IncrementalPdfFileWriter(pdf, strict=False)
if action == 'sign':
    signers.sign_pdf(writer, signers.PdfSignatureMetadata(field_name=name), stranger(), in_place=True)
else:
    fields = [field.get_object() for field in writer.root['/AcroForm']['/Fields']]
    field = next(field for field in fields if field['/T'] == name)
    field['/V'] = TextStringObject('Someone else')
    writer.update_container(field)
    writer.write_in_place()
sys.stdout.buffer.write(pdf.getvalue())
