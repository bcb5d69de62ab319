from trialside.accounts.schemas import EnteredPassword
from trialside.codes import Code
from trialside.schemas import ApiModel, Email, Password


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Code
    password: Password


class PasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: Password


class PasswordCheck(ApiModel):
    password: EnteredPassword
