import Joi from 'joi';
import {
    currentPasswordField,
    emailField,
    newPasswordField,
    verificationCodeField,
} from './fields.js';

export const signInSchema = Joi.object({
    email: emailField.required(),
    password: currentPasswordField.required(),
});

export const refreshSchema = Joi.object({ refreshToken: Joi.string().max(1000).required() });

export const forgotPasswordSchema = Joi.object({ email: emailField.required() });

export const resetPasswordSchema = Joi.object({
    email: emailField.required(),
    code: verificationCodeField.required(),
    password: newPasswordField.required(),
});
